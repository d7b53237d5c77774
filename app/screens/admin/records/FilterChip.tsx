import { useState } from 'react';
import Chip from '../../../components/Chip';
import ChoiceSheet from '../../../components/ChoiceSheet';
import type { Option } from '../../../components/types';

type Props<Value> = {
  title: string;
  /** Names the choice that filters nothing. */
  allLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
};

export default function FilterChip<Value extends string>(props: Props<Value>) {
  const { title, allLabel, options, value, onChange } = props;
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        icon="chevron-down"
        label={options.find((option) => option.value === value)?.label ?? allLabel}
        selected={value !== undefined}
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet<Value | ''>
        visible={open}
        title={title}
        options={[{ value: '', label: allLabel }, ...options]}
        value={value ?? ''}
        onChoose={(chosen) => onChange(chosen || undefined)}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
