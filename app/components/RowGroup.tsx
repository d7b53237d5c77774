import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

type Props = { children: ReactNode; /** Names a group of ChoiceRows. */ radioLabel?: string };

/** Rows in one bordered card, with a hairline between them. */
export default function RowGroup({ children, radioLabel }: Props) {
  return (
    <View
      role={radioLabel ? 'radiogroup' : undefined}
      aria-label={radioLabel}
      className="rounded-2xl border border-line bg-white px-3"
    >
      {Children.map(Children.toArray(children), (row, index) => (
        <View className={index > 0 ? '-mt-px border-t border-fill' : ''}>{row}</View>
      ))}
    </View>
  );
}
