import type { DayInBrief } from '@kp/contract/api/day';
import { View } from 'react-native';
import Card from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { HUES, type Hue } from '../../../config/tokens';
import { useFormat } from '../../../i18n';

/** `from` and `to` run from 0 at the foot of the chart to 1 at its top. */
export type Bar = { from?: number; to: number; lines: string[]; spoken?: string };

type Props = {
  title: string;
  subtitle?: string;
  icon: IconName;
  hue: Hue;
  days: DayInBrief[];
  /** A day with nothing recorded has no bar. */
  barOf: (day: DayInBrief) => Bar | null;
};

const HEIGHT = 72;
const THINNEST = 4;

export default function WeekChart({ days, barOf, ...heading }: Props) {
  const format = useFormat();
  return (
    <Card className="!gap-0 !pt-1">
      <Row {...heading} />
      <View className="flex-row gap-1">
        {days.map((day) => {
          const bar = barOf(day);
          const { from = 0, to = 0, lines = ['–'], spoken = lines.join(' ') } = bar ?? {};
          const height = Math.max(THINNEST, (to - from) * HEIGHT);
          return (
            <View
              key={day.date}
              accessible
              role="img"
              aria-label={`${format.weekdayAndDay(day.date)}: ${spoken}`}
              className="flex-1 items-center gap-0.5"
            >
              <View className="mb-1 w-6 justify-end rounded-lg bg-fill" style={{ height: HEIGHT }}>
                {to > 0 && (
                  <View
                    className="rounded-lg"
                    style={{
                      height,
                      marginBottom: from * HEIGHT,
                      backgroundColor: HUES[heading.hue].from,
                    }}
                  />
                )}
              </View>
              <Text variant="small" tone="ink" maxFontSizeMultiplier={1.3}>
                {format.weekday(day.date, 'short')}
              </Text>
              <Text variant="small" weight="regular" center maxFontSizeMultiplier={1.3}>
                {lines.join('\n')}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
