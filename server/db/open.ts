import { Kysely, Migrator, sql, type Dialect } from 'kysely';
import { OperatorError } from '../platform/errors';
import { MIGRATIONS } from './migrations/index';
import { TABLE_NAMES } from './migrations/names';
import { isPostgresUrl, openPostgres } from './postgres';
import { openSqlite } from './sqlite';
import type { Db, Tables } from './tables/index';

const migrations = Object.fromEntries(
  Object.entries(MIGRATIONS).map(([name, statements]) => [
    name,
    {
      async up(db: Db) {
        for (const statement of statements) await sql.raw(statement).execute(db);
      },
    },
  ]),
);

export async function migrated(dialect: Dialect): Promise<Db> {
  const db = new Kysely<Tables>({ dialect });
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return db;
  await db.destroy();
  if (`${error}`.includes('previously executed migration')) {
    throw new OperatorError('This data was written by a newer version. Upgrade to open it.');
  }
  const { code, message } = error as NodeJS.ErrnoException;
  throw new OperatorError(`Cannot open the database: ${message || code}. Check DATABASE_URL.`);
}

/** Opens a SQLite path, `:memory:` or a `postgres://` address, and brings it up to date. */
export const openDatabase = (url: string) =>
  migrated(isPostgresUrl(url) ? openPostgres(url) : openSqlite(url).dialect);

/** Removes every table of this product, for a demo that starts over. */
export const dropEverything = (db: Db) =>
  db.transaction().execute(async (change) => {
    for (const table of [...TABLE_NAMES.toReversed(), 'kysely_migration']) {
      await change.schema.dropTable(table).execute();
    }
  });
