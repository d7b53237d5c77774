import type { RosterChild } from '@kp/contract/api/attendance';
import { listedName } from '@kp/contract/rules/namesakes';
import { formatRelation } from '@kp/contract/rules/relations';
import type { CalendarDate } from '@kp/contract/rules/time';
import { useState } from 'react';
import Avatar from '../../../components/Avatar';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { localNow, useLanguage } from '../../../i18n';
import { useRosterWords } from '../../../i18n/words/roster';
import { NOTE_ICONS } from '../../common/notes/noteText';
import AttendanceSheet from './AttendanceSheet';

type Props = {
  child: RosterChild;
  date: CalendarDate;
  /** `seen` is the child as they were when the sheet opened. */
  onPickUp: (seen: RosterChild, person: string) => void;
  onClose: () => void;
};

export default function CheckOutSheet({ child, date, onPickUp, onClose }: Props) {
  const t = useRosterWords();
  const language = useLanguage();
  const [seen] = useState(child);
  const [typedAt, setTypedAt] = useState<string>();
  if (typedAt) {
    const visitId = seen.attendance?.visits.at(-1)?.id;
    return (
      <AttendanceSheet
        child={seen}
        date={date}
        visitId={visitId}
        leavingAt={typedAt}
        onClose={onClose}
      />
    );
  }
  const { pickup, parents } = child;
  const leaveWith = (person: string) => () => {
    onClose();
    onPickUp(seen, person);
  };
  return (
    <Sheet visible title={t('whoPicksUp')} subtitle={listedName(child)} onClose={onClose}>
      <RowGroup>
        {pickup?.person ? (
          <Row
            icon={NOTE_ICONS.pickup}
            hue="blue"
            title={pickup.person}
            subtitle={t('fromNotice', { author: pickup.authorName })}
            onPress={leaveWith(pickup.person)}
          >
            {pickup.text ? <Text variant="caption">{pickup.text}</Text> : null}
          </Row>
        ) : null}
        {parents.map(({ name, relation }, index) => (
          <Row
            key={index}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={formatRelation(relation, language)}
            onPress={leaveWith(name)}
          />
        ))}
        <Row
          icon="pencil"
          hue="gray"
          title={t('otherPerson')}
          onPress={() => setTypedAt(localNow().time)}
        />
      </RowGroup>
    </Sheet>
  );
}
