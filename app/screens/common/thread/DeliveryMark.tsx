import { View } from 'react-native';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import { useThreadWords } from '../../../i18n/words/thread';

const MARKS = {
  waiting: { icon: 'clock-outline', tone: 'soft' },
  failed: { icon: 'alert-circle', tone: 'red' },
  sent: { icon: 'check', tone: 'soft' },
  read: { icon: 'check-all', tone: 'green' },
} as const;

export type Delivery = keyof typeof MARKS;

/** How far something that the user wrote has got. */
export default function DeliveryMark({ delivery, label }: { delivery: Delivery; label?: string }) {
  const t = useThreadWords();
  const { icon, tone } = MARKS[delivery];
  return (
    <View className="shrink flex-row items-center gap-1">
      <Icon name={icon} size={15} tone={tone} />
      <Text variant="small" weight="regular" tone={tone} className="shrink">
        {label ?? t(delivery)}
      </Text>
    </View>
  );
}
