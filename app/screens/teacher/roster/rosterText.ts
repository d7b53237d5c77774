import type { Roster, RosterChild } from '@kp/contract/api/attendance';
import { CARE_TERMS } from '@kp/contract/rules/careWords';
import { briefName } from '@kp/contract/rules/namesakes';
import { lackingAt, presenceOf, whoIs } from '@kp/contract/rules/roster';
import type { CalendarDate, ClockTime } from '@kp/contract/rules/time';
import type { Format } from '../../../i18n';
import { useNotesWords } from '../../../i18n/words/notes';
import { useRosterWords } from '../../../i18n/words/roster';

const { t } = useRosterWords;
const MOST_NAMES = 3;

export const firstNamesOf = (children: readonly RosterChild[]) =>
  children.map((child) => briefName(child, children)).join(', ');

/** Where a child is, in a few words. */
export function stateOf(child: RosterChild, date: CalendarDate) {
  const { attendance, nap, away } = child;
  const presence = presenceOf(child);
  if (attendance?.leftAt) return t('leftAt', { time: attendance.leftAt });
  if (nap?.date === date) return t('asleepSince', { time: nap.start });
  if (presence === 'noticed') {
    return t('parentSays', { reason: useNotesWords.t(away?.reason ?? 'other') });
  }
  const since = attendance?.visits.at(-1)?.arrivedAt;
  return since ? t('hereSince', { time: since }) : t(presence);
}

/** What the teacher has still to record. */
export function hintOf({ children, closed }: Roster, time: ClockTime, format: Format) {
  const here = whoIs(children, 'here');
  if (here.length === 0) return t(closed ? 'closed' : 'nobodyHere');
  const lacking = lackingAt(children, time);
  if (!lacking) return t('upToDate');
  const what = format.text(CARE_TERMS[lacking.what]);
  const count = lacking.children.length;
  if (count === here.length) return t('lackingAll', { what });
  if (count > MOST_NAMES) return t('lacking', { what, count });
  return t('lackingSome', { what, names: firstNamesOf(lacking.children) });
}
