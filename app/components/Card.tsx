import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HUES, type Hue } from '../config/tokens';
import Touchable from './Touchable';

type Props = {
  children: ReactNode;
  hue?: Hue;
  /** No padding, for a picture that reaches the edges. */ flush?: boolean;
  onPress?: () => void;
  label?: string;
  className?: string;
};

export default function Card({ children, hue, flush, onPress, label, className = '' }: Props) {
  const look = {
    className: `overflow-hidden rounded-2xl border border-line bg-white ${flush ? '' : 'gap-2 p-4'} ${className}`,
    style: hue && { backgroundColor: HUES[hue].tint, borderColor: HUES[hue].tint },
  };
  if (!onPress) return <View {...look}>{children}</View>;
  return (
    <Touchable {...look} aria-label={label} onPress={() => onPress()}>
      {children}
    </Touchable>
  );
}
