import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import PagedList from '../../../components/PagedList';

type ListProps<Item extends object> = ComponentProps<typeof PagedList<Item>>;

type Props<Item extends object> = Pick<ListProps<Item>, 'query' | 'header' | 'empty' | 'spaced'> & {
  columns: number;
  renderCell: (item: Item, index: number) => ReactNode;
};

/** A PagedList whose rows hold several equal cells. */
export default function PagedGrid<Item extends { id: string }>({
  query,
  columns,
  renderCell,
  ...list
}: Props<Item>) {
  const items = query.data;
  const rows = items?.flatMap(({ id }, first) => (first % columns === 0 ? [{ id, first }] : []));
  const renderRow = ({ first }: { first: number }) => (
    <View className={`flex-row ${list.spaced ? 'gap-3' : 'gap-px'}`}>
      {Array.from({ length: columns }, (_, column) => {
        const item = items?.[first + column];
        return (
          <View key={column} className="flex-1">
            {item && renderCell(item, first + column)}
          </View>
        );
      })}
    </View>
  );
  return <PagedList {...list} query={{ ...query, data: rows }} renderItem={renderRow} />;
}
