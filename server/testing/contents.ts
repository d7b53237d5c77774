import { hash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { TABLE_NAMES } from '../db/migrations/names';
import { openDatabase } from '../db/open';
import { readSettings } from '../platform/settings';

// PostgreSQL keeps the keys of a JSON value in its own order.
const sortedKeys = (_key, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).sort()) : value;

/** A digest of every table and media file, the same on either engine. */
export async function contentsOf(env) {
  const { databaseUrl, mediaDir } = readSettings('live', env);
  const db = await openDatabase(databaseUrl);
  const contents = {};
  for (const table of TABLE_NAMES) {
    const rows = await db.selectFrom(table).selectAll().execute();
    const lines = rows.map((row) => JSON.stringify(row, sortedKeys)).sort();
    contents[table] = `${rows.length} ${hash('sha1', lines.join())}`;
  }
  await db.destroy();
  for (const name of readdirSync(mediaDir, { recursive: true })) {
    const path = join(mediaDir, name);
    if (statSync(path).isFile()) contents[name] = hash('sha1', readFileSync(path));
  }
  return contents;
}
