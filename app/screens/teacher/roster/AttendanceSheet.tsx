import {
  attendanceBody,
  type AttendanceChange,
  type RosterChild,
} from '@kp/contract/api/attendance';
import { ATTENDANCE_STATUSES } from '@kp/contract/rules/attendance';
import { listedName } from '@kp/contract/rules/namesakes';
import type { CalendarDate, ClockTime } from '@kp/contract/rules/time';
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import {
  FormSegmented,
  FormSheet,
  FormText,
  FormTime,
  useSchemaForm,
} from '../../../components/form';
import { toast } from '../../../components/overlays';
import { useFormat, useToday } from '../../../i18n';
import { useRosterWords } from '../../../i18n/words/roster';
import { useClearAttendance, useSetAttendance } from '../../../queries/roster';
import { hasCode } from '../../../services/ApiError';
import { dotted } from '../../common/day/itemText';
import { askIfLater, insistOn } from '../questions';
import RemoveButton from '../RemoveButton';

type Props = {
  child: RosterChild;
  date: CalendarDate;
  /** One visit. Without it, the day's first arrival and last departure. */
  visitId?: string;
  /** Opens as a check-out at this time. */
  leavingAt?: ClockTime;
  onClose: () => void;
};

/** A day's status and times, typed. */
export default function AttendanceSheet({ child, date, visitId, leavingAt, onClose }: Props) {
  const t = useRosterWords();
  const format = useFormat();
  const ahead = date > useToday();
  const [set, clear] = [useSetAttendance(), useClearAttendance()];
  const [record] = useState(child.attendance);
  // A colleague's change is refused once. A second save is a knowing one.
  const seen = useRef<string | null | undefined>(record?.revision ?? null);
  const times = record?.visits.find(({ id }) => id === visitId) ?? record;
  const form = useSchemaForm(attendanceBody, {
    status: record?.status ?? (ahead ? 'excused' : 'present'),
    arrivedAt: times?.arrivedAt ?? '',
    leftAt: leavingAt ?? times?.leftAt ?? '',
    pickedUpBy: times?.pickedUpBy ?? '',
  });
  const [status, pickedUpBy] = useWatch({ control: form.control, name: ['status', 'pickedUpBy'] });
  const params = { id: child.id, date };
  const people = new Set(
    [child.pickup?.person ?? [], child.parents.map(({ name }) => name)].flat(),
  );

  async function handleSave(typed: AttendanceChange) {
    const present = typed.status === 'present';
    if (present) await askIfLater(date, typed.arrivedAt, typed.leftAt);
    else if (record?.arrivedAt) {
      await insistOn({
        title: t('wipeTitle'),
        message: t('wipeText'),
        confirmLabel: t('remove'),
        danger: true,
      });
    }
    const change = present ? { ...typed, visitId } : { status: typed.status };
    await set.mutateAsync({ params, body: { ...change, seen: seen.current } }).catch((error) => {
      if (hasCode(error, 'record_changed')) seen.current = undefined;
      throw error;
    });
    toast(t('saved'));
  }

  return (
    <FormSheet
      visible
      form={form}
      title={t(leavingAt ? 'checkOut' : 'attendance')}
      subtitle={dotted(listedName(child), format.relativeDay(date))}
      onSubmit={handleSave}
      onClose={onClose}
    >
      {!leavingAt && (
        <FormSegmented
          form={form}
          name="status"
          label={t('status')}
          options={ATTENDANCE_STATUSES.filter((value) => !ahead || value === 'excused').map(
            (value) => ({ value, label: t(value) }),
          )}
        />
      )}
      {status === 'present' && (
        <>
          <FormTime form={form} name="arrivedAt" label={t('arrivedAt')} />
          <FormTime form={form} name="leftAt" label={t('leftAtField')} />
          <FormText form={form} name="pickedUpBy" kind="name" label={t('pickedUpBy')} />
          <ChipRow wrap>
            {[...people].map((person) => (
              <Chip
                key={person}
                label={person}
                selected={person === pickedUpBy}
                onPress={() => form.setValue('pickedUpBy', person, { shouldDirty: true })}
              />
            ))}
          </ChipRow>
        </>
      )}
      {record && !leavingAt && (
        <RemoveButton
          remove={() => clear.mutateAsync({ params, query: { visitId, seen: record.revision } })}
          onRemoved={onClose}
        />
      )}
    </FormSheet>
  );
}
