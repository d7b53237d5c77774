import { monthOf } from '@kp/contract/rules/time';
import { useState } from 'react';
import { useKitWords } from '../../i18n/words/kit';
import Button from '../Button';
import MonthGrid from '../MonthGrid';
import Segmented from '../Segmented';
import Sheet from '../Sheet';
import Field from './Field';
import type { PickerProps } from './pickerProps';

const steps = (count: number, size: number) =>
  Array.from({ length: count }, (_, index) => {
    const value = String(index * size).padStart(2, '0');
    return { value, label: value };
  });

export default function Picker({ mode, title, initial, onPick, onClose }: PickerProps) {
  const t = useKitWords();
  const [month, setMonth] = useState(monthOf(initial.date));
  const [hour, setHour] = useState(initial.time.slice(0, 2));
  const [minute, setMinute] = useState(initial.time.slice(3));
  const handlePick = (value: string) => {
    onClose();
    onPick(value);
  };
  if (mode === 'date') {
    return (
      <Sheet visible title={title} onClose={onClose}>
        <MonthGrid
          years
          month={month}
          onMonthChange={setMonth}
          selected={initial.date}
          onSelect={handlePick}
        />
      </Sheet>
    );
  }
  const time = `${hour}:${minute}`;
  return (
    <Sheet
      visible
      title={title}
      subtitle={time}
      onClose={onClose}
      footer={<Button label={t('done')} onPress={() => handlePick(time)} />}
    >
      <Field label={t('hours')}>
        <Segmented label={t('hours')} options={steps(24, 1)} value={hour} onChange={setHour} />
      </Field>
      <Field label={t('minutes')}>
        <Segmented
          label={t('minutes')}
          options={steps(12, 5)}
          value={minute}
          onChange={setMinute}
        />
      </Field>
    </Sheet>
  );
}
