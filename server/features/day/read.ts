import type { Day } from '@kp/contract/api/day';
import { lastLateMonth, remainderOf } from '@kp/contract/rules/billing';
import { USUAL_OVER_DAYS } from '@kp/contract/rules/day';
import { fromQepik } from '@kp/contract/rules/money';
import { datesFrom, mondayOf, shiftDate, type CalendarDate } from '@kp/contract/rules/time';
import type { Actor } from '../../access/actor';
import { prepared } from '../../db/prepared';
import type { Db } from '../../db/tables/index';
import type { Clock } from '../../platform/clock';
import { found } from '../../platform/errors';
import { calendarDaysOf } from './calendar';
import { readParts } from './parts';
import { timelineOf } from './timeline';

const CLOSED_AHEAD_DAYS = 30;
const NOTICES_AHEAD_DAYS = 366;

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

function boundsOf(clock: Clock, date: CalendarDate, today: CalendarDate) {
  const monday = mondayOf(date);
  return {
    date,
    today,
    first: monday,
    last: shiftDate(monday, 6),
    startsAt: clock.instantOf(date, '00:00'),
    endsAt: clock.instantOf(shiftDate(date, 1), '00:00'),
    usualFrom: shiftDate(date, -USUAL_OVER_DAYS),
    noticesUntil: date === today ? shiftDate(today, NOTICES_AHEAD_DAYS) : date,
    closedUntil: shiftDate(today, CLOSED_AHEAD_DAYS),
    lateMonth: lastLateMonth(today),
  };
}

export async function readDay(
  { db, clock }: { db: Db; clock: Clock },
  actor: Actor,
  childId: string,
  date: CalendarDate,
): Promise<Day> {
  const now = clock.now();
  const bounds = boundsOf(clock, date, actor.today);
  const args = { ...bounds, childId, userId: actor.id, now };
  const parts = await readParts(db, args, actor.role === 'parent');
  const { menu, nextEvent, nextClosedDay, unreadNote, unreadAnnouncement, overdue } = parts;

  const child = found(parts.child);
  const week = calendarDaysOf(datesFrom(bounds.first, 7), parts);
  const { attendance, open, closedReason } = found(week.find((day) => day.date === date));
  const isBlank = !attendance && parts.care.length === 0;
  return {
    child,
    date,
    asOf: now,
    attendance,
    closed: open ? null : { reason: closedReason ?? {} },
    timeline: timelineOf(parts, (time) => clock.instantOf(date, time)),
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
