import { useState } from 'react';
import TextField, { type TextFieldProps } from './TextField';

export type TypedFieldProps<Value = string> = Omit<TextFieldProps, 'value' | 'onChange'> & {
  value: Value | string | null | undefined;
  /** Gets the clean value, or the text as typed while that cannot be read. */
  onChange: (value: Value | string) => void;
};

type Props<Value> = TypedFieldProps<Value> & {
  read: (typed: string) => Value | null;
  show?: (value: string) => string;
};

/** Keeps the text as it is being typed, and tidies it when the field is left. */
export default function TypedField<Value extends string | number>({
  value,
  onChange,
  onBlur,
  read,
  show = String,
  ...field
}: Props<Value>) {
  const [typed, setTyped] = useState<string | null>(null);
  const valueOf = (text: string) => read(text) ?? text.trim();
  const handleChange = (text: string) => {
    setTyped(text);
    onChange(valueOf(text));
  };
  const handleBlur = () => {
    setTyped(null);
    onBlur?.();
  };
  const shown = typed !== null && valueOf(typed) === value ? typed : show(String(value ?? ''));
  return (
    <TextField
      kind="decimal"
      {...field}
      value={shown}
      onChange={handleChange}
      onBlur={handleBlur}
    />
  );
}
