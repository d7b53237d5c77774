import Database from 'better-sqlite3';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { scratchFolder } from '../testing/cli';
import { openDatabase } from './open';

const STORED = join(import.meta.dirname, '../testing/stored');

function read(path, query) {
  const file = new Database(path);
  const rows = file.prepare(query).all();
  file.close();
  return rows;
}

const schemaOf = (path) => read(path, 'select name, sql from sqlite_master order by name');

test.each(readdirSync(STORED))('%s opens whole, and ends with today’s schema', async (name) => {
  const folder = scratchFolder();
  const [original, migrated, fresh] = ['original', 'migrated', 'fresh'].map((one) =>
    join(folder, one),
  );
  const bytes = brotliDecompressSync(readFileSync(join(STORED, name)));
  for (const path of [original, migrated]) writeFileSync(path, bytes);
  for (const path of [migrated, fresh]) await (await openDatabase(path)).destroy();

  // This fails when a released migration is edited in place.
  expect(schemaOf(migrated)).toEqual(schemaOf(fresh));
  expect(read(original, 'select id from children')).toHaveLength(60);
  const tables = "select name from sqlite_master where type = 'table' and name not like 'kysely%'";
  for (const table of read(original, tables)) {
    const everything = `select * from "${table.name}" order by 1, 2`;
    expect(read(migrated, everything), table.name).toMatchObject(read(original, everything));
  }
});
