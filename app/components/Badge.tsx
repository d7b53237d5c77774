import { View } from 'react-native';
import { useKitWords } from '../i18n/words/kit';
import Text from './Text';

/** A count on a control's corner. The control says it aloud, through `useCountedLabel`. */
export default function Badge({ count }: { count?: number }) {
  if (!count) return null;
  return (
    <View
      aria-hidden
      className="absolute -right-1.5 -top-1.5 min-w-5 rounded-full bg-red-from px-1.5 py-0.5"
    >
      <Text variant="small" tone="white" center maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

export function useCountedLabel() {
  const t = useKitWords();
  return (label: string, total?: number) => (total ? t('withCount', { label, total }) : label);
}
