import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '../config/tokens';
import { useFormat } from '../i18n';
import Text from './Text';
import Touchable from './Touchable';

type Props = { name: string; picture?: ReactNode; label?: string; onPress?: () => void };

/** The tilted yellow portrait at the right of a home screen's header. */
export default function Portrait({ name, picture, label = name, onPress }: Props) {
  const initial = useFormat().capitals(Array.from(name.trim())[0] ?? '');
  const frame = (
    <View aria-hidden className="rotate-3 rounded-2xl bg-white p-[3px]" style={SHADOWS.floating}>
      <View className="h-14 w-14 items-center justify-center overflow-hidden rounded-[13px] bg-sun">
        <Text variant="subtitle" tone="amber" allowFontScaling={false}>
          {initial}
        </Text>
        {picture && <View className="absolute inset-0">{picture}</View>}
      </View>
    </View>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={() => onPress()}>
      {frame}
    </Touchable>
  ) : (
    frame
  );
}
