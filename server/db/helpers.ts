import { searchWords } from '@kp/contract/rules/search';
import {
  PostgresAdapter,
  sql,
  type Insertable,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import { Problem } from '../platform/errors';
import type { Db, Tables } from './tables/index';
import { chunksOf } from './values';

export const PAGE_SIZE = 50;

export const isPostgres = (db: Db) => db.getExecutor().adapter instanceof PostgresAdapter;

export async function insertMany<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
) {
  for (const chunk of chunksOf(rows, 200)) await db.insertInto(table).values(chunk).execute();
}

/**
 * Makes other transactions that lock any of these keys wait for this one. Take it before a
 * read-modify-write. SQLite runs one writer at a time and needs nothing.
 */
export async function lockKeys(db: Db, keys: readonly string[]) {
  if (!isPostgres(db)) return;
  for (const key of [...new Set(keys)].sort()) {
    await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(db);
  }
}

/** Whether a folded `search` column holds every word of what was typed. */
export const matchesSearch = (column: string, typed = '') =>
  sql<SqlBool>`(${sql.join(
    [sql`1 = 1`, ...searchWords(typed).map((word) => sql`${sql.ref(column)} like ${`%${word}%`}`)],
    sql` and `,
  )})`;

type PageOptions = {
  /** Text columns that together are unique, each also selected under its bare name. */
  by: string[];
  direction?: 'asc' | 'desc';
  cursor?: string;
  size?: number;
};

/** One page by key, which costs the same at any depth. */
export async function readPage<Schema, From extends keyof Schema, Row extends object>(
  query: SelectQueryBuilder<Schema, From, Row>,
  { by, direction = 'asc', cursor, size = PAGE_SIZE }: PageOptions,
) {
  const columns = by.map((column) => sql.ref(column));
  let page = columns.reduce((ordered, column) => ordered.orderBy(column, direction), query);
  if (cursor) {
    const last = Buffer.from(cursor, 'base64url').toString().split('\0');
    if (last.length !== by.length) throw new Problem('value_invalid', { field: 'cursor' });
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    page = page.where(sql<SqlBool>`(${sql.join(columns)}) ${beyond} (${sql.join(last)})`);
  }
  const rows = await page.limit(size + 1).execute();
  const items = rows.slice(0, size);
  const last = rows.length > size ? (items.at(-1) as Record<string, unknown>) : null;
  const keys = last && by.map((column) => last[column.slice(column.indexOf('.') + 1)]);
  return { items, nextCursor: keys && Buffer.from(keys.join('\0')).toString('base64url') };
}

export const readMeta = async (db: Db, key: string) =>
  (await db.selectFrom('meta').select('value').where('key', '=', key).executeTakeFirst())?.value;

export const writeMeta = (db: Db, key: string, value: string) =>
  db
    .insertInto('meta')
    .values({ key, value })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ value }))
    .execute();
