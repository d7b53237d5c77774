import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { extract } from 'tar';
import { copyTables } from '../db/copy';
import { readMeta } from '../db/helpers';
import { openDatabase } from '../db/open';
import { isPostgresUrl } from '../db/postgres';
import type { Db } from '../db/tables/index';
import { snapshotDatabase } from '../jobs/backups/archive';
import { CHANNEL } from '../live/postgresBus';
import { OperatorError } from '../platform/errors';
import { DATABASE_FILE, readSettings, type Settings } from '../platform/settings';

const STILL_SERVING = 'A server is using this data. Stop it, then restore.';

function requireSameKind(current: string | undefined, restored: string | undefined) {
  if (current && current !== restored) {
    throw new OperatorError('Demo and real data never mix. Restore into another DATA_DIR.');
  }
}

/** Unpacks, checks and migrates a backup. Nothing in use has been touched when this refuses. */
async function unpack(file: string, stage: string) {
  const copy = join(stage, DATABASE_FILE);
  try {
    const filter = (_path: string, entry: object) => /^(File|Directory)$/.test(Object(entry).type);
    await extract({ file, cwd: stage, strict: true, preserveOwner: false, filter });
    const check = new Database(copy, { fileMustExist: true });
    const verdict = check.pragma('quick_check', { simple: true });
    check.close();
    if (verdict !== 'ok') throw new Error('its database is damaged');
    if (!existsSync(join(stage, 'media'))) throw new Error('its media are missing');
  } catch (error) {
    throw new OperatorError(`${file} is not a whole backup: ${Object(error).message}`);
  }
  return openDatabase(copy);
}

/** The kind of the SQLite data about to be replaced. A damaged file has none, and may go. */
function kindOfIdleFile(path: string) {
  if (!existsSync(path)) return undefined;
  const file = new Database(path, { timeout: 0 });
  try {
    file.pragma('locking_mode = EXCLUSIVE');
    file.exec('begin exclusive');
    return file
      .prepare<[], string>(`select "value" from "meta" where "key" = 'kind'`)
      .pluck()
      .get();
  } catch (error) {
    if (Object(error).code === 'SQLITE_BUSY') throw new OperatorError(STILL_SERVING);
    return undefined;
  } finally {
    file.close();
  }
}

async function moveInto(folder: string, paths: string[]) {
  for (const path of paths.filter(existsSync)) {
    await mkdir(folder, { recursive: true });
    await rename(path, join(folder, basename(path)));
  }
}

async function replaceSqlite(
  { databaseUrl, dataDir }: Settings,
  copy: Db,
  stage: string,
  aside: string,
) {
  requireSameKind(kindOfIdleFile(databaseUrl), await readMeta(copy, 'kind'));
  await copy.destroy();
  await moveInto(aside, [databaseUrl, `${databaseUrl}-wal`, `${databaseUrl}-shm`]);
  await moveInto(dataDir, [join(stage, DATABASE_FILE)]);
}

async function replacePostgres({ databaseUrl }: Settings, copy: Db, aside: string) {
  const db = await openDatabase(databaseUrl);
  try {
    const servers = await sql`select 1 from pg_stat_activity
      where datname = current_database() and query = ${`listen ${CHANNEL}`}`.execute(db);
    if (servers.rows.length > 0) throw new OperatorError(STILL_SERVING);
    requireSameKind(await readMeta(db, 'kind'), await readMeta(copy, 'kind'));
    await mkdir(aside);
    await snapshotDatabase(databaseUrl, join(aside, DATABASE_FILE));
    await copyTables(copy, db);
  } finally {
    await Promise.all([db.destroy(), copy.destroy()]);
  }
}

export async function restore(file: string) {
  const settings = readSettings('live');
  const { dataDir, mediaDir, databaseUrl } = settings;
  if (databaseUrl === ':memory:')
    throw new OperatorError('Unset DATABASE_URL: memory keeps nothing.');
  if (!existsSync(file)) throw new OperatorError(`There is no file at ${file}.`);

  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const stage = await mkdtemp(join(dataDir, '.restore-'));
  const aside = join(dataDir, `replaced-${new Date().toISOString().replace(/\D/g, '')}`);
  try {
    const copy = await unpack(file, stage);
    if (isPostgresUrl(databaseUrl)) await replacePostgres(settings, copy, aside);
    else await replaceSqlite(settings, copy, stage, aside);
    await moveInto(aside, [mediaDir]);
    await moveInto(dataDir, [join(stage, 'media')]);
  } finally {
    await rm(stage, { recursive: true });
  }
  console.log(
    `Restored ${file}.${existsSync(aside) ? ` What it replaced is kept in ${aside}` : ''}`,
  );
}
