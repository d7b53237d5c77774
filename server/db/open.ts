import { Kysely, Migrator, sql, type Dialect } from 'kysely';
import { OperatorError } from '../platform/errors';
import { isPostgres } from './helpers';
import { MIGRATIONS } from './migrations/index';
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
  throw error;
}

/** Opens a SQLite path, `:memory:` or a `postgres://` address, and brings it up to date. */
export const openDatabase = (url: string) =>
  migrated(isPostgresUrl(url) ? openPostgres(url) : openSqlite(url).dialect);

/** Removes every table of this product, for a demo that starts over. */
export async function dropEverything(db: Db) {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  const cascade = sql.raw(isPostgres(db) ? 'cascade' : '');
  if (!isPostgres(db)) await sql`pragma foreign_keys = off`.execute(db);
  const ours = (name: string) =>
    name.startsWith('kysely_migration') ||
    Object.values(MIGRATIONS).some((all) => all.some((one) => one.includes(`table "${name}"`)));
  for (const { name } of tables.filter((table) => ours(table.name))) {
    await sql`drop table if exists ${sql.table(name)} ${cascade}`.execute(db);
  }
}
