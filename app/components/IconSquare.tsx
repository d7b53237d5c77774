import { View } from 'react-native';
import { HUES, type Hue } from '../config/tokens';
import Icon, { type IconName } from './Icon';

type Props = {
  icon: IconName;
  hue?: Hue;
  size?: number;
  /** For use on the hue's own gradient. */ inset?: boolean;
};

export default function IconSquare({ icon, hue = 'amber', size = 40, inset }: Props) {
  const box = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View
      className={`items-center justify-center ${inset ? 'bg-black/15' : ''}`}
      style={[box, !inset && { backgroundColor: HUES[hue].tint }]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} tone={inset ? `on-${hue}` : hue} />
    </View>
  );
}
