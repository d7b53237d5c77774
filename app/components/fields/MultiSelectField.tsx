import { useState } from 'react';
import { useKitWords } from '../../i18n/words/kit';
import Button from '../Button';
import CheckboxRow from '../CheckboxRow';
import OptionSheet from '../OptionSheet';
import type { Option } from '../types';
import SelectBox, { type SelectBoxProps } from './SelectBox';

export type MultiSelectFieldProps<Value> = SelectBoxProps & {
  options: readonly Option<Value>[];
  value: readonly Value[] | undefined;
  onChange: (value: Value[]) => void;
};

export default function MultiSelectField<Value extends string | number>({
  options,
  value = [],
  onChange,
  ...box
}: MultiSelectFieldProps<Value>) {
  const t = useKitWords();
  const [open, setOpen] = useState(false);
  const chosen = options.filter((option) => value.includes(option.value));
  const handleClose = () => setOpen(false);
  const renderOption = (option: Option<Value>) => (
    <CheckboxRow
      key={option.value}
      title={option.label}
      subtitle={option.detail}
      icon={option.icon}
      hue={option.hue}
      value={value.includes(option.value)}
      onChange={(ticked) =>
        onChange(ticked ? [...value, option.value] : value.filter((one) => one !== option.value))
      }
    />
  );
  return (
    <>
      <SelectBox
        {...box}
        text={chosen.map((option) => option.label).join(', ')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          visible
          title={box.label}
          options={options}
          renderOption={renderOption}
          onClose={handleClose}
          footer={<Button label={t('done')} onPress={handleClose} />}
        />
      )}
    </>
  );
}
