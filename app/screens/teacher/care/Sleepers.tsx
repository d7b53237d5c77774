import type { RosterChild } from '@kp/contract/api/attendance';
import type { RunningNap } from '@kp/contract/api/care';
import { napMinutes, needsRealEnd } from '@kp/contract/rules/care';
import { listedName } from '@kp/contract/rules/namesakes';
import { useState } from 'react';
import Button from '../../../components/Button';
import { confirm } from '../../../components/overlays';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { useFormat, useNow } from '../../../i18n';
import { useCareEntryWords } from '../../../i18n/words/careEntry';
import { useRosterWords } from '../../../i18n/words/roster';
import { ChildFace } from '../roster/ChildMarks';
import { firstNamesOf } from '../roster/rosterText';
import CareSheet from './CareSheet';
import { useWake } from './useWake';

/** Running timers. A button ends one now; its row takes a typed end. */
export default function Sleepers({ asleep }: { asleep: RosterChild[] }) {
  const t = useCareEntryWords();
  const words = useRosterWords();
  const format = useFormat();
  const now = useNow();
  const [typing, setTyping] = useState<RosterChild>();
  const { wake, disabled } = useWake(setTyping);
  const wakeAll = t('wakeAll', { total: asleep.length });

  const handleWakeAll = async () => {
    const question = { title: wakeAll, message: firstNamesOf(asleep), confirmLabel: t('endNaps') };
    if (await confirm({ ...question, icon: 'weather-sunny' })) wake(asleep);
  };
  const renderRow = (child: RosterChild, nap: RunningNap) => {
    const forgotten = needsRealEnd(nap, now);
    const action = t(forgotten ? 'setEnd' : 'wake');
    const minutes = napMinutes({ start: nap.start, end: now.time });
    const length = forgotten
      ? format.relativeDay(nap.date)
      : minutes > 0 && format.duration(minutes);
    return (
      <Row
        key={child.id}
        title={listedName(child)}
        subtitle={[words('asleepSince', { time: nap.start }), length].filter(Boolean).join('\n')}
        leading={<ChildFace child={child} />}
        onPress={() => setTyping(child)}
        action={
          <Button
            compact
            variant={forgotten ? 'primary' : 'secondary'}
            label={action}
            spokenLabel={words('forChild', { action, name: listedName(child) })}
            disabled={disabled}
            onPress={() => (forgotten ? setTyping(child) : wake([child]))}
          />
        }
      />
    );
  };
  return (
    <>
      {asleep.length > 1 && (
        <Button
          compact
          hue="indigo"
          icon="weather-sunny"
          label={wakeAll}
          disabled={disabled}
          onPress={handleWakeAll}
        />
      )}
      {asleep.length > 0 && (
        <RowGroup>{asleep.map((child) => child.nap && renderRow(child, child.nap))}</RowGroup>
      )}
      {typing?.nap && (
        <CareSheet
          type="sleep"
          child={typing}
          nap={typing.nap}
          date={typing.nap.date}
          onClose={() => setTyping(undefined)}
        />
      )}
    </>
  );
}
