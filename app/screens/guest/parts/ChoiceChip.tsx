import { useState } from 'react';
import Chip from '../../../components/Chip';
import ChoiceSheet from '../../../components/ChoiceSheet';
import type { Option } from '../../../components/types';

type Props<Value> = {
  title: string;
  anyLabel: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
};

const ANY = '*';

/** A filter that reads as its title until set. It is left out when there is nothing to choose. */
export default function ChoiceChip<Value extends string | number>({
  title,
  anyLabel,
  options,
  value,
  onChange,
}: Props<Value>) {
  const [open, setOpen] = useState(false);
  if (options.length < 2 && value === null) return null;
  const label = options.find((option) => option.value === value)?.label ?? title;
  return (
    <>
      <Chip label={label} selected={value !== null} onPress={() => setOpen(true)} />
      <ChoiceSheet<Value | typeof ANY>
        visible={open}
        title={title}
        value={value ?? ANY}
        options={[{ value: ANY, label: anyLabel }, ...options]}
        onClose={() => setOpen(false)}
        onChoose={(chosen) => onChange(chosen === ANY ? null : chosen)}
      />
    </>
  );
}
