import type { Day, TimelineItem } from '@kp/contract/api/day';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import IconSquare from '../../../components/IconSquare';
import Pill from '../../../components/Pill';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { useFormat } from '../../../i18n';
import { useTimelineWords } from '../../../i18n/words/timeline';
import { describeItem, dotted } from './itemText';

type Props = {
  item: TimelineItem;
  day: Pick<Day, 'menu'>;
  /** Whether the rail goes on to a row below. */
  joined: boolean;
  isNew?: boolean;
  onPress?: () => void;
  /** Under the text and outside what is tapped, so it may hold controls. */
  children?: ReactNode;
};

const TIME_WIDTH = 38;
const ICON_SIZE = 36;
const GAP = 10;

export default function TimelineRow({ item, day, joined, isNew, onPress, children }: Props) {
  const t = useTimelineWords();
  const format = useFormat();
  const timeWidth = TIME_WIDTH * Math.min(useWindowDimensions().fontScale, 2);
  const { icon, hue, title, detail } = describeItem(item, day, format);
  const content = (
    <>
      <Text variant="caption" weight="bold" tone="soft" style={{ width: timeWidth, marginTop: 9 }}>
        {format.time(item.at)}
      </Text>
      <IconSquare icon={icon} hue={hue} size={ICON_SIZE} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="label" className="shrink">
            {title}
          </Text>
          {isNew && <Pill hue="amber" label={t('isNew')} />}
        </View>
        {detail ? (
          <Text variant="caption" tone="soft">
            {detail}
          </Text>
        ) : null}
        {item.comment ? <Text>{item.comment}</Text> : null}
        <Text variant="small" weight="regular" tone="muted">
          {dotted(item.author, item.edited && t('edited'))}
        </Text>
      </View>
    </>
  );
  const layout = { className: 'min-h-11 flex-row items-start', style: { gap: GAP } };
  return (
    <View>
      {joined && (
        <View
          className="absolute -bottom-3 top-9 w-0.5 bg-fill"
          style={{ left: timeWidth + GAP + ICON_SIZE / 2 - 1 }}
        />
      )}
      {onPress ? (
        <Touchable {...layout} onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        <View {...layout} accessible>
          {content}
        </View>
      )}
      {children ? (
        <View className="mt-1" style={{ marginLeft: timeWidth + ICON_SIZE + 2 * GAP }}>
          {children}
        </View>
      ) : null}
    </View>
  );
}
