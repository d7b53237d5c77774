import type { ReactNode } from 'react';
import { View } from 'react-native';
import Text from '../../../components/Text';
import { useFormat } from '../../../i18n';
import DeliveryMark, { type Delivery } from './DeliveryMark';

type Props = {
  mine: boolean;
  at: string;
  author?: string;
  delivery?: Delivery;
  /** The day's name, above the first bubble of a day. */
  dayLabel?: string;
  below?: ReactNode;
  children: ReactNode;
};

export default function Bubble({ mine, at, author, delivery, dayLabel, below, children }: Props) {
  const format = useFormat();
  const side = mine ? 'self-end rounded-br-md bg-amber-tint' : 'self-start rounded-bl-md bg-fill';
  return (
    <View className="gap-2 py-1">
      {dayLabel ? (
        <Text variant="small" tone="muted" center className="pt-2">
          {dayLabel}
        </Text>
      ) : null}
      <View className={`max-w-[86%] gap-0.5 rounded-2xl px-3.5 py-2.5 ${side}`}>
        {author ? (
          <Text variant="small" tone="indigo">
            {author}
          </Text>
        ) : null}
        {children}
        <View className="flex-row items-center justify-end gap-2">
          <Text variant="small" weight="regular">
            {format.time(at)}
          </Text>
          {delivery && <DeliveryMark delivery={delivery} />}
        </View>
        {below}
      </View>
    </View>
  );
}
