import { View } from 'react-native';
import type { SwitchedRowProps } from './CheckboxRow';
import Icon from './Icon';
import Row from './Row';

/** The whole row is the switch, so the track is only drawn. */
export default function ToggleRow({ value, onChange, ...row }: Omit<SwitchedRowProps, 'trailing'>) {
  const track = (
    <View
      className={`w-[50px] rounded-full p-[3px] ${value ? 'items-end bg-green-from' : 'items-start bg-edge'}`}
    >
      <View className="h-6 w-6 items-center justify-center rounded-full bg-white">
        {value && <Icon name="check" size={16} tone="green" />}
      </View>
    </View>
  );
  return (
    <Row
      {...row}
      semantics={{ role: 'switch', 'aria-checked': value }}
      onPress={() => onChange(!value)}
      trailing={track}
    />
  );
}
