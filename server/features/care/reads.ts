import type { Care } from '@kp/contract/rules/care';
import type { CalendarDate } from '@kp/contract/rules/time';
import type { Db, Tables } from '../../db/tables/index';

/** A row whose `detail` is known to fit its `type`. */
export type StoredEntry = Omit<Tables['careEntries'], keyof Care> & Care;
export type StoredNap = Tables['runningNaps'];

/** Oldest first. */
export const entriesOf = (db: Db, childIds: readonly string[], dates: readonly CalendarDate[]) =>
  db
    .selectFrom('careEntries')
    .selectAll()
    .where('childId', 'in', childIds)
    .where('date', 'in', dates)
    .orderBy('at')
    .orderBy('id')
    .$castTo<StoredEntry>()
    .execute();

export const napsOf = (db: Db, childIds: readonly string[]) =>
  db.selectFrom('runningNaps').selectAll().where('childId', 'in', childIds).execute();

export const statusesOf = (db: Db, childIds: readonly string[], dates: readonly CalendarDate[]) =>
  db
    .selectFrom('attendance')
    .select(['childId', 'date', 'status', 'leftAt'])
    .where('childId', 'in', childIds)
    .where('date', 'in', dates)
    .execute();
