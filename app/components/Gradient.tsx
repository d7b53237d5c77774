import { LinearGradient } from 'expo-linear-gradient';
import { cssInterop } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { glowOf, HUES, type Hue } from '../config/tokens';
import Icon, { type IconName } from './Icon';

cssInterop(LinearGradient, { className: 'style' });

type Props = {
  hue: Hue;
  /** Drawn large and faint in the corner. */
  watermark?: IconName;
  className?: string;
  children?: ReactNode;
};

/** A hue's rounded, glowing surface. Text on it takes the tone `on-<hue>`. */
export default function Gradient({ hue, watermark, className = '', children }: Props) {
  const { from, to } = HUES[hue];
  return (
    <View className={`rounded-2xl ${className}`} style={[{ backgroundColor: from }, glowOf(hue)]}>
      <LinearGradient
        colors={[from, to]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        className="pointer-events-none absolute inset-0 overflow-hidden rounded-2xl"
      >
        {watermark && (
          <View className="absolute -bottom-4 -right-3 opacity-10">
            <Icon name={watermark} size={96} tone={`on-${hue}`} />
          </View>
        )}
      </LinearGradient>
      {children}
    </View>
  );
}
