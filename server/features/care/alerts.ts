import type { Care } from '@kp/contract/rules/care';
import { describeCare } from '@kp/contract/rules/careWords';
import { formatDay } from '@kp/contract/rules/dateWords';
import { inEveryLanguage } from '@kp/contract/rules/language';
import type { Change, ChildAlert } from '../../live/change';
import { alertsOf, withdrawAlerts, type ChildDay, type NamedChild } from './dayWrites';
import { entriesOf } from './reads';

const keyOf = ({ childId, date }: ChildDay) => `care:${childId}:${date}`;
const bodyOf = (care: Care) => inEveryLanguage((language) => describeCare(care, language));

/** A day's entries share one Inbox row, which shows the latest. */
export const careAlert = (child: NamedChild, entry: Care & ChildDay): ChildAlert => ({
  kind: 'care',
  childId: child.id,
  targetRef: `day:${entry.date}`,
  key: keyOf(entry),
  title: inEveryLanguage((language) => `${child.firstName} · ${formatDay(entry.date, language)}`),
  body: bodyOf(entry),
});

/** After a removal the row quietly falls back to the entry before, or goes. */
export async function restateCareAlert({ db }: Change, day: ChildDay) {
  const latest = (await entriesOf(db, [day.childId], [day.date])).at(-1);
  if (!latest) return void (await withdrawAlerts(db, day.childId, [keyOf(day)]));
  await db
    .updateTable('notifications')
    .set({ body: bodyOf(latest) })
    .where('id', 'in', alertsOf(db, day.childId, [keyOf(day)]))
    .execute();
}
