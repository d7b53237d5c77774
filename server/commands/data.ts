import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { readMeta, writeMeta } from '../db/helpers';
import { openDatabase } from '../db/open';
import { isPostgresUrl } from '../db/postgres';
import { createContext } from '../live/context';
import { createClock } from '../platform/clock';
import { OperatorError } from '../platform/errors';
import type { Settings } from '../platform/settings';

const WRONG_KIND = {
  demo: 'This database holds real data, so the demo will not touch it. Use another DATA_DIR.',
  live: 'This database holds demo data. Use another DATA_DIR or DATABASE_URL for real data.',
};

/** Opens the data for one command. Demo and real data never mix. */
export async function openData(settings: Settings) {
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  const db = await openDatabase(settings.databaseUrl);
  const kind = await readMeta(db, 'kind');
  if (!kind) await writeMeta(db, 'kind', settings.kind);
  else if (kind !== settings.kind) {
    await db.destroy();
    throw new OperatorError(WRONG_KIND[settings.kind]);
  }
  await mkdir(settings.mediaDir, { recursive: true });
  const aheadMs = settings.demoNow ? Date.parse(settings.demoNow) - Date.now() : 0;
  return createContext(db, createClock(settings.timeZone, Date.now, aheadMs), settings);
}

/** For commands that work on data that must already be there. */
export function requireStoredData({ databaseUrl }: Settings) {
  if (!isPostgresUrl(databaseUrl) && !existsSync(databaseUrl)) {
    throw new OperatorError(`There is no database at ${databaseUrl}. Check DATA_DIR.`);
  }
}
