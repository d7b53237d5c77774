import { View } from 'react-native';
import Icon from './Icon';
import Row, { type RowProps } from './Row';
import Text from './Text';

export type SwitchedRowProps = Omit<RowProps, 'onPress' | 'semantics'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

export default function CheckboxRow({ value, onChange, trailing, ...row }: SwitchedRowProps) {
  const mark = (
    <View className="max-w-full flex-row items-center gap-2">
      {typeof trailing === 'string' ? (
        <Text variant="label" className="shrink">
          {trailing}
        </Text>
      ) : (
        trailing
      )}
      <Icon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
        tone={value ? 'green' : 'edge'}
      />
    </View>
  );
  return (
    <Row
      {...row}
      semantics={{ role: 'checkbox', 'aria-checked': value }}
      onPress={() => onChange(!value)}
      trailing={mark}
    />
  );
}
