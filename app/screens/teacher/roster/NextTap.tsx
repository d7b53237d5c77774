import type { RosterChild } from '@kp/contract/api/attendance';
import type { Tap } from '@kp/contract/rules/attendance';
import { listedName } from '@kp/contract/rules/namesakes';
import { presenceOf, type Presence } from '@kp/contract/rules/roster';
import type { CalendarDate } from '@kp/contract/rules/time';
import { useState } from 'react';
import Button from '../../../components/Button';
import { useRosterWords } from '../../../i18n/words/roster';
import { acknowledgeNotice } from '../../../queries/roster';
import CheckOutSheet from './CheckOutSheet';
import { useTaps } from './useTaps';

type Props = { child: RosterChild; date: CalendarDate; inRow?: boolean };

/** The likeliest comes first, and is the only one on the roster. */
const TAPS_FROM: Record<Presence, Tap[]> = {
  expected: ['checkIn', 'absent', 'excused'],
  noticed: ['excused', 'checkIn'],
  here: ['checkOut'],
  gone: ['checkIn'],
  absent: ['checkIn'],
  excused: ['checkIn'],
};

/** The buttons that move a child on from where they are today. */
export default function NextTap({ child, date, inRow }: Props) {
  const t = useRosterWords();
  const { tap, state } = useTaps(date);
  const [leaving, setLeaving] = useState(false);
  const presence = presenceOf(child);
  // A check-out needs an arrival to follow.
  const lacksArrival = presence === 'here' && !child.attendance?.arrivedAt;
  const taps: Tap[] = lacksArrival ? ['checkIn'] : TAPS_FROM[presence];
  const labels = {
    checkIn: t(presence === 'gone' ? 'backIn' : 'checkIn'),
    checkOut: t(inRow ? 'out' : 'checkOut'),
    absent: t('markAbsent'),
    excused: t(presence === 'noticed' ? 'excuse' : 'excused'),
  };
  const handlePress = (kind: Tap) => {
    if (kind !== 'checkOut') return tap(kind, [child]);
    setLeaving(true);
    acknowledgeNotice(child, child.pickup);
  };
  return (
    <>
      {taps.slice(0, inRow ? 1 : undefined).map((kind) => (
        <Button
          key={kind}
          compact
          disabled={state.disabled || state.busy}
          variant={presence === 'expected' && kind === 'checkIn' ? 'primary' : 'secondary'}
          icon={kind === 'checkOut' ? 'logout' : undefined}
          label={labels[kind]}
          spokenLabel={t('forChild', { action: labels[kind], name: listedName(child) })}
          className={inRow ? 'min-w-[76px]' : 'grow'}
          onPress={() => handlePress(kind)}
        />
      ))}
      {leaving && (
        <CheckOutSheet
          child={child}
          date={date}
          onPickUp={(seen, person) => tap('checkOut', [seen], person)}
          onClose={() => setLeaving(false)}
        />
      )}
    </>
  );
}
