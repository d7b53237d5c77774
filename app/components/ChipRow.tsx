import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

type Props = {
  children: ReactNode;
  wrap?: boolean;
  /** Names a group of radio chips. */ radioLabel?: string;
};

/** Scrolls sideways to the page's edges, or wraps. */
export default function ChipRow({ children, wrap, radioLabel }: Props) {
  const chips = (
    <View
      role={radioLabel ? 'radiogroup' : undefined}
      aria-label={radioLabel}
      className={`flex-row gap-2 ${wrap ? 'flex-wrap' : 'px-5'}`}
    >
      {children}
    </View>
  );
  if (wrap) return chips;
  return (
    <View className="-mx-5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {chips}
      </ScrollView>
    </View>
  );
}
