import { useState } from 'react';
import { useKitWords } from '../../i18n/words/kit';
import IconButton from '../IconButton';
import Picker from './Picker';
import type { PickerProps } from './pickerProps';

type Props = Omit<PickerProps, 'onClose'> & { disabled?: boolean };

export default function PickerButton({ disabled, ...picker }: Props) {
  const t = useKitWords();
  const [open, setOpen] = useState(false);
  const forDate = picker.mode === 'date';
  return (
    <>
      <IconButton
        icon={forDate ? 'calendar-month' : 'clock-outline'}
        label={t(forDate ? 'pickDate' : 'pickTime')}
        variant="ghost"
        tone="soft"
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      {open && <Picker {...picker} onClose={() => setOpen(false)} />}
    </>
  );
}
