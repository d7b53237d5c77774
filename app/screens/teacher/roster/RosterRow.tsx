import type { RosterChild } from '@kp/contract/api/attendance';
import { listedName } from '@kp/contract/rules/namesakes';
import { presenceOf } from '@kp/contract/rules/roster';
import type { CalendarDate } from '@kp/contract/rules/time';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import Pill from '../../../components/Pill';
import Row from '../../../components/Row';
import { useNotesWords } from '../../../i18n/words/notes';
import { dotted } from '../../common/day/itemText';
import { NOTE_ICONS } from '../../common/notes/noteText';
import { AllergyPill, ChildFace } from './ChildMarks';
import NextTap from './NextTap';
import { stateOf } from './rosterText';

/** Rows keep their alphabetical place whatever happens, so none moves from under a thumb. */
export default memo(function RosterRow({
  child,
  date,
}: {
  child: RosterChild;
  date: CalendarDate;
}) {
  const t = useNotesWords();
  const navigation = useNavigation();
  const { allergies, pickup, unreadNotes } = child;
  return (
    <Row
      title={listedName(child)}
      subtitle={stateOf(child, date)}
      leading={<ChildFace child={child} />}
      action={<NextTap child={child} date={date} inRow />}
      onPress={() => navigation.navigate('ChildDay', { childId: child.id })}
    >
      {allergies ? <AllergyPill allergies={allergies} /> : null}
      {pickup && presenceOf(child) !== 'gone' && (
        <Pill
          hue="blue"
          icon={NOTE_ICONS.pickup}
          label={dotted(t('pickupBy', { person: pickup.person ?? '' }), pickup.time)}
        />
      )}
      {unreadNotes > 0 && <Pill hue="amber" icon={NOTE_ICONS.text} label={t('unread')} />}
    </Row>
  );
});
