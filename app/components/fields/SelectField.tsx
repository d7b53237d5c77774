import { useState } from 'react';
import ChoiceSheet from '../ChoiceSheet';
import type { Option } from '../types';
import SelectBox, { type SelectBoxProps } from './SelectBox';

export type SelectFieldProps<Value> = SelectBoxProps & {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

export default function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...box
}: SelectFieldProps<Value>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <SelectBox
        {...box}
        text={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet
        visible={open}
        title={box.label}
        options={options}
        value={value}
        onChoose={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
