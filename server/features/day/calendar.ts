import type { DayInBrief } from '@kp/contract/api/day';
import { hoursOn } from '@kp/contract/rules/openingHours';
import { datesFrom, daysBetween, type CalendarDate } from '@kp/contract/rules/time';
import { gathered, type Nesting } from '../../db/gathered';
import type { Db } from '../../db/tables/index';
import { found } from '../../platform/errors';

export type Stretch = { childId: string; first: CalendarDate; last: CalendarDate };

export const branchOf = (db: Db, childId: string) =>
  db.selectFrom('children').select('branchId').where('id', '=', childId);

/** What says, for each day of a stretch, whether the branch was open and the child came. */
export const calendarParts = (db: Db, { childId, first, last }: Stretch, nest: Nesting) => ({
  child: nest.one(
    db
      .selectFrom('children')
      .innerJoin('branches', 'branches.id', 'children.branchId')
      .select(['children.id', 'firstName', 'lastName', 'phone', 'hours'])
      .where('children.id', '=', childId),
    { hours: 'jsonb' },
  ),
  attendance: nest.all(
    db
      .selectFrom('attendance')
      .select(['date', 'status', 'arrivedAt', 'leftAt', 'pickedUpBy'])
      .where('childId', '=', childId)
      .where('date', '>=', first)
      .where('date', '<=', last),
  ),
  closedDays: nest.all(
    db
      .selectFrom('closedDays')
      .select(['date', 'reason'])
      .where('branchId', '=', branchOf(db, childId))
      .where('date', '>=', first)
      .where('date', '<=', last),
    { reason: 'jsonb' },
  ),
});

const readStretch = gathered((db, stretch: Stretch, nest) => ({
  ...calendarParts(db, stretch, nest),
  care: nest.all(
    db
      .selectFrom('careEntries')
      .select(['date', 'type'])
      .select(({ fn }) => [fn.countAll<number>().as('count'), fn.sum<number>('measure').as('sum')])
      .where('childId', '=', stretch.childId)
      .where('date', '>=', stretch.first)
      .where('date', '<=', stretch.last)
      .where('measure', 'is not', null)
      .groupBy(['date', 'type']),
  ),
}));

type Calendar = Omit<Awaited<ReturnType<typeof readStretch>>, 'care'>;

export function calendarDaysOf(dates: CalendarDate[], records: Calendar) {
  const { hours } = found(records.child);
  return dates.map((date) => {
    const attendance = records.attendance.find((row) => row.date === date) ?? null;
    const closedReason = records.closedDays.find((row) => row.date === date)?.reason ?? null;
    const open = hoursOn({ hours, closedDays: records.closedDays }, date) !== null;
    return { date, open, status: attendance?.status ?? null, attendance, closedReason };
  });
}

export async function readDaysInBrief(db: Db, stretch: Stretch): Promise<DayInBrief[]> {
  const calendar = await readStretch(db, stretch);
  const dates = datesFrom(stretch.first, daysBetween(stretch.first, stretch.last) + 1);
  return calendarDaysOf(dates, calendar).map((day) => {
    const [meals, sleep] = ['meal', 'sleep'].map((type) =>
      calendar.care.find((row) => row.date === day.date && row.type === type),
    );
    return {
      ...day,
      meals: meals?.count ?? 0,
      eatenHalves: meals?.sum ?? 0,
      sleepMinutes: sleep?.sum ?? 0,
    };
  });
}
