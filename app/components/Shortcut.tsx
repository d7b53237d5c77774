import { View } from 'react-native';
import type { Hue } from '../config/tokens';
import Badge, { useCountedLabel } from './Badge';
import type { IconName } from './Icon';
import IconSquare from './IconSquare';
import Text from './Text';
import Touchable from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  hue: Hue;
  onPress: () => void;
  badge?: number;
  disabled?: boolean;
};

/** A tinted square over its label. Several share a `flex-row`. */
export default function Shortcut({ icon, label, hue, onPress, badge, disabled }: Props) {
  const counted = useCountedLabel();
  return (
    <Touchable
      aria-label={counted(label, badge)}
      disabled={disabled}
      onPress={() => onPress()}
      className="grow items-center gap-1"
    >
      <View>
        <IconSquare icon={icon} hue={hue} size={48} />
        <Badge count={badge} />
      </View>
      <Text variant="small" tone="ink" center>
        {label}
      </Text>
    </Touchable>
  );
}
