import type { ReactNode } from 'react';
import { View } from 'react-native';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';

export type Column<Item> = {
  title: string;
  text: (item: Item) => string | null | undefined;
  /** Its share of a table's width; 1 by default, and 2 for the first. */
  grow?: number;
  /** Where a phone's row shows it. The first column is the title, others join the grey line. */
  phone?: 'trailing' | 'hidden';
};

/** How one kind of record is shown, as a row on a phone and as a table in a wide window. */
export type RecordLook<Item> = {
  columns: [Column<Item>, ...Column<Item>[]];
  /** An Avatar or an IconSquare. */
  leading?: (item: Item) => ReactNode;
  /** Pills, such as a status. */
  marks?: (item: Item) => ReactNode;
};

const shareOf = ({ grow }: { grow?: number }, index: number) => ({
  flex: grow ?? (index === 0 ? 2 : 1),
});

export function TableHead<Item>({ columns, marks }: RecordLook<Item>) {
  return (
    <View aria-hidden className="-mb-3 flex-row gap-4 border-b border-line pb-2 pt-2">
      {columns.map((column, index) => (
        <Text key={column.title} variant="eyebrow" style={shareOf(column, index)}>
          {column.title}
        </Text>
      ))}
      {marks && <View className="flex-1" />}
      <View className="w-5" />
    </View>
  );
}

type Props<Item> = RecordLook<Item> & { item: Item; onPress?: () => void };

export function TableRow<Item>({ item, columns, leading, marks, onPress }: Props<Item>) {
  const Line = onPress ? Touchable : View;
  return (
    <Line onPress={onPress} className="min-h-[60px] flex-row items-center gap-4 py-2">
      {columns.map((column, index) => (
        <View
          key={column.title}
          className="flex-row items-center gap-3"
          style={shareOf(column, index)}
        >
          {index === 0 && leading?.(item)}
          <Text variant={index === 0 ? 'label' : 'body'} numberOfLines={3} className="flex-1">
            {column.text(item) || '—'}
          </Text>
        </View>
      ))}
      {marks && <View className="flex-1 flex-row flex-wrap gap-1">{marks(item)}</View>}
      <View className="w-5">{onPress && <Icon name="chevron-right" size={20} tone="muted" />}</View>
    </Line>
  );
}

export function PhoneRow<Item>({ item, columns, leading, marks, onPress }: Props<Item>) {
  const [first, ...others] = columns;
  const textsAt = (place: Column<Item>['phone']) =>
    others
      .filter((column) => column.phone === place)
      .map((column) => column.text(item))
      .filter(Boolean)
      .join(' · ');
  return (
    <Row
      title={first.text(item) ?? ''}
      subtitle={textsAt(undefined)}
      trailing={textsAt('trailing')}
      lines={2}
      leading={leading?.(item)}
      onPress={onPress}
    >
      {marks?.(item)}
    </Row>
  );
}
