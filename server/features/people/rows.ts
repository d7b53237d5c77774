import { fullName } from '@kp/contract/rules/names';
import type { CalendarDate } from '@kp/contract/rules/time';
import { sql, type SqlBool } from 'kysely';
import { lockKeys } from '../../db/helpers';
import type { Db } from '../../db/tables/index';
import { nameColumns } from '../../db/values';

/** Writes to people are rare and their rules span tables, so they take turns. */
export const lockPeople = (db: Db) => lockKeys(db, ['people']);

export const childNameColumns = (child: { firstName: string; lastName: string }) =>
  nameColumns(fullName(child));

/** A phone is found by its digits too, with or without the country code. */
export const accountNameColumns = (account: { displayName: string; login: string }) =>
  nameColumns(account.displayName, account.login, account.login.replace(/^\+994/, '0'));

/** Running, paused or yet to start. */
export const openOn = (date: CalendarDate) => sql<SqlBool>`("enrolments"."status" <> 'ended'
  and ("enrolments"."endDate" is null or "enrolments"."endDate" >= ${date}))`;

/** Looks up the rows that belong to one owner. */
export function indexBy<Row>(rows: readonly Row[], keyOf: (row: Row) => string | null) {
  const index = new Map<string | null, Row[]>();
  for (const row of rows) {
    const own = index.get(keyOf(row));
    if (own) own.push(row);
    else index.set(keyOf(row), [row]);
  }
  return (key: string | null) => index.get(key) ?? [];
}
