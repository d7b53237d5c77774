import type { Day } from '@kp/contract/api/day';
import { remainderOf } from '@kp/contract/rules/billing';
import { fromQepik } from '@kp/contract/rules/money';
import type { CalendarDate } from '@kp/contract/rules/time';
import type { Actor } from '../../access/actor';
import { prepared } from '../../db/prepared';
import type { Db } from '../../db/tables/index';
import type { Clock } from '../../platform/clock';
import { found } from '../../platform/errors';
import { boundsOf } from './bounds';
import { calendarDaysOf } from './calendar';
import { readParts } from './parts';
import { timelineOf } from './timeline';

const latestBefore = (table: 'attendance' | 'careEntries') =>
  prepared((db, args: { childId: string; date: CalendarDate }) =>
    db
      .selectFrom(table)
      .select('date')
      .where('childId', '=', args.childId)
      .where('date', '<', args.date)
      .orderBy('date', 'desc')
      .limit(1),
  );
const latestRecords = [latestBefore('attendance'), latestBefore('careEntries')];

async function lastRecordedBefore(db: Db, childId: string, date: CalendarDate) {
  const rows = await Promise.all(latestRecords.map((read) => read(db, { childId, date })));
  const dates = rows.flat().map((row) => row.date);
  return dates.sort().at(-1) ?? null;
}

export async function readDay(
  { db, clock }: { db: Db; clock: Clock },
  actor: Actor,
  childId: string,
  date: CalendarDate,
): Promise<Day> {
  const now = clock.now();
  const bounds = boundsOf(clock, date, actor.today);
  const args = { ...bounds.limits, childId, userId: actor.id, now };
  const parts = await readParts(db, args, actor.role === 'parent');
  const { menu, nextEvent, nextClosedDay, unreadNote, unreadAnnouncement, overdue } = parts;

  const child = found(parts.child);
  const week = calendarDaysOf(bounds.week, parts);
  const { attendance, open, closedReason } = found(week.find((day) => day.date === date));
  const isBlank = !attendance && parts.care.length === 0;
  return {
    child,
    date,
    asOf: now,
    attendance,
    closed: open ? null : { reason: closedReason ?? {} },
    timeline: timelineOf(parts, bounds.instantOf),
    menu,
    week,
    lastRecordedDate: isBlank ? await lastRecordedBefore(db, childId, date) : null,
    notices: parts.notices.sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1)),
    branchPhone: child.phone,
    nextEvent,
    nextClosedDay,
    homeworkDue: parts.homeworkDue.sort((a, b) => (a.dueDate < b.dueDate ? -1 : 1)),
    unreadCount: parts.unread?.count ?? 0,
    unreadNote,
    unreadAnnouncement: unreadAnnouncement && {
      id: unreadAnnouncement.targetRef.replace('announcement:', ''),
      title: unreadAnnouncement.title,
    },
    overdue: overdue && { month: overdue.month, remainder: fromQepik(remainderOf(overdue)) },
  };
}
