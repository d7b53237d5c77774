import type { CalendarDate } from '@kp/contract/rules/time';
import type { VisitRow } from '../../db/tables/attendance';
import type { Db, Tables } from '../../db/tables/index';

export type StoredDay = Tables['attendance'] & { visits: VisitRow[] };

/** A look-up of these children's records for a date, with their visits. */
export async function attendanceOf(db: Db, childIds: readonly string[], date: CalendarDate) {
  const records = await db
    .selectFrom('attendance')
    .selectAll()
    .where('childId', 'in', childIds)
    .where('date', '=', date)
    .execute();
  const visits = await db
    .selectFrom('visits')
    .selectAll()
    .where('childId', 'in', childIds)
    .where('date', '=', date)
    .orderBy('position')
    .execute();
  return (childId: string): StoredDay | null => {
    const record = records.find((row) => row.childId === childId);
    return record ? { ...record, visits: visits.filter((row) => row.childId === childId) } : null;
  };
}
