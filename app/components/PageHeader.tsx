import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useKitWords } from '../i18n/words/kit';
import IconButton from './IconButton';
import Text from './Text';

type Props = { title: string; eyebrow?: string; onBack?: () => void; right?: ReactNode };

export default function PageHeader({ title, eyebrow, onBack, right }: Props) {
  const t = useKitWords();
  const { width } = useWindowDimensions();
  const crowded = width < 360 || (onBack && (title.length > 14 || right));
  return (
    <View className="min-h-[52px] flex-row items-center gap-3">
      {onBack && <IconButton icon="arrow-left" label={t('back')} onPress={onBack} />}
      <View className="flex-1 gap-0.5">
        {eyebrow ? (
          <Text variant="eyebrow" numberOfLines={2}>
            {eyebrow}
          </Text>
        ) : null}
        <Text variant={crowded ? 'subtitle' : 'title'} level={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
      </View>
      {right ? <View className="flex-row items-center gap-2">{right}</View> : null}
    </View>
  );
}
