import { sql } from 'kysely';
import { insertMany, isPostgres } from './helpers';
import { TABLE_NAMES } from './migrations/names';
import type { Db, Tables } from './tables/index';

const BATCH = 2000;
type Row = Tables[keyof Tables];

async function* batchesOf(db: Db, table: keyof Tables) {
  if (isPostgres(db)) {
    await sql`declare "rows" cursor for select * from ${sql.table(table)}`.execute(db);
    for (;;) {
      const { rows } = await sql<Row>`fetch ${sql.lit(BATCH)} from "rows"`.execute(db);
      if (rows.length === 0) break;
      yield rows;
    }
    await sql`close "rows"`.execute(db);
    return;
  }
  for (let after = 0; ;) {
    const { rows } = await sql<Row & { rowid: number }>`select *, rowid as "rowid"
      from ${sql.table(table)} where rowid > ${after} order by rowid limit ${BATCH}`.execute(db);
    if (rows.length === 0) return;
    after = rows.at(-1)?.rowid ?? 0;
    yield rows.map(({ rowid: _rowid, ...row }) => row as Row);
  }
}

/** Makes `to` hold exactly the rows of `from`, across engines. On PostgreSQL `from` is a transaction. */
export const copyTables = (from: Db, to: Db) =>
  to.transaction().execute(async (target) => {
    for (const table of TABLE_NAMES.toReversed()) await target.deleteFrom(table).execute();
    for (const table of TABLE_NAMES) {
      for await (const rows of batchesOf(from, table)) await insertMany(target, table, rows);
    }
  });
