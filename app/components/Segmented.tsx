import { View } from 'react-native';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import type { Option } from './types';

export type SegmentedProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
  /** Announces the segments as tabs, not radio buttons. */
  tabs?: boolean;
};

export default function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled,
  tabs,
}: SegmentedProps<Value>) {
  // Four short words fit a small phone's line when packed close. Longer ones wrap either way.
  const packed = options.length > 3 && options.every((option) => option.label.length < 10);
  const padding = packed ? 'px-[3px]' : 'px-2';
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="max-w-full flex-row flex-wrap rounded-[14px] bg-fill"
    >
      {options.map((option) => {
        const chosen = option.value === value;
        const tone = chosen ? 'on-amber' : 'soft';
        return (
          <Touchable
            key={option.value}
            {...(tabs
              ? { role: 'tab', 'aria-selected': chosen }
              : { role: 'radio', 'aria-checked': chosen })}
            aria-label={option.label}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            className={`min-h-11 min-w-[52px] grow items-center justify-center rounded-[14px] py-1.5 ${padding} ${chosen ? 'bg-amber-from' : ''}`}
          >
            {option.icon && <Icon name={option.icon} tone={tone} />}
            <Text variant="caption" weight={chosen ? 'black' : 'bold'} tone={tone} center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
