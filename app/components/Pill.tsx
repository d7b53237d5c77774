import { View } from 'react-native';
import { HUES, type Hue } from '../config/tokens';
import Icon, { type IconName } from './Icon';
import Text from './Text';
import Touchable from './Touchable';

type Props = { label: string; hue?: Hue; icon?: IconName; onPress?: () => void };

export default function Pill({ label, hue = 'gray', icon, onPress }: Props) {
  const pill = (
    <View
      className="max-w-full flex-row items-center gap-1 self-start rounded-xl px-2.5 py-1"
      style={{ backgroundColor: HUES[hue].tint }}
    >
      {icon && <Icon name={icon} size={14} tone={hue} />}
      <Text variant="small" tone={hue} className="shrink">
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className="-my-2.5 min-h-11 min-w-11 justify-center"
    >
      {pill}
    </Touchable>
  );
}
