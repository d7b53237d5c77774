import type { CalendarDate } from '@kp/contract/rules/time';
import { useState } from 'react';
import Picker from '../../../components/fields/Picker';
import IconButton from '../../../components/IconButton';
import { useTodayWords } from '../../../i18n/words/today';

type Props = { date: CalendarDate; onChange: (date: CalendarDate) => void };

export default function DayPicker({ date, onChange }: Props) {
  const t = useTodayWords();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="calendar-month" label={t('pickDay')} onPress={() => setOpen(true)} />
      {open && (
        <Picker
          mode="date"
          title={t('pickDay')}
          initial={{ date, time: '12:00' }}
          onPick={(picked) => onChange(picked as CalendarDate)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
