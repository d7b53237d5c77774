import type { ReactNode } from 'react';
import { View } from 'react-native';
import { hueFor, HUES, type Hue } from '../config/tokens';
import { useFormat } from '../i18n';
import Text from './Text';

type Props = {
  name: string;
  hue?: Hue;
  size?: number;
  /** Covers the initial once it has loaded. */ picture?: ReactNode;
};

export default function Avatar({ name, hue = hueFor(name), size = 44, picture }: Props) {
  const initial = useFormat().capitals(Array.from(name.trim())[0] ?? '');
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: HUES[hue].tint,
      }}
    >
      <Text variant={size > 56 ? 'title' : 'subheading'} tone={hue} allowFontScaling={false}>
        {initial}
      </Text>
      {picture && <View className="absolute inset-0">{picture}</View>}
    </View>
  );
}
