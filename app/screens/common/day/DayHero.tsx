import type { Day } from '@kp/contract/api/day';
import { View } from 'react-native';
import HeroCard from '../../../components/HeroCard';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import { useFormat, useToday, useZoneNote } from '../../../i18n';
import { describeDay } from './dayText';

/** Where the child is and how the day is going. */
export default function DayHero({ day }: { day: Day }) {
  const card = describeDay(day, useToday(), useFormat());
  const zoneNote = useZoneNote();
  return (
    <HeroCard {...card}>
      {zoneNote && (
        <View className="-my-1 flex-row items-center justify-end gap-1">
          <Icon name="earth" size={14} tone={`on-${card.hue}`} />
          <Text variant="small" tone={`on-${card.hue}`}>
            {zoneNote}
          </Text>
        </View>
      )}
    </HeroCard>
  );
}
