import type { ReactNode } from 'react';
import { View } from 'react-native';
import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';
import { useTodayWords } from '../../../i18n/words/today';

type Props = {
  unit: 'Day' | 'Week';
  title: string;
  /** There is nothing later to show. */
  atEnd: boolean;
  onStep: (step: 1 | -1) => void;
  children?: ReactNode;
};

export default function Stepper({ unit, title, atEnd, onStep, children }: Props) {
  const t = useTodayWords();
  return (
    <View className="flex-row items-center gap-2">
      <IconButton icon="chevron-left" label={t(`previous${unit}`)} onPress={() => onStep(-1)} />
      <Text variant="subheading" center aria-live="polite" className="flex-1">
        {title}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t(`next${unit}`)}
        disabled={atEnd}
        onPress={() => onStep(1)}
      />
      {children}
    </View>
  );
}
