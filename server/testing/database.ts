import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { migrated, openDatabase } from '../db/open';
import { openSqlite } from '../db/sqlite';

/** Set to run the server's tests on PostgreSQL. */
export const POSTGRES_URL = process.env.TEST_POSTGRES_URL;

async function onPostgres(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function emptyPostgres() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onPostgres(`create database ${name}`);
  const url = Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;
  return { url, drop: () => onPostgres(`drop database ${name} with (force)`) };
}

export async function freshDatabase() {
  if (!POSTGRES_URL) {
    return { url: ':memory:', db: await migrated(openSqlite(':memory:').dialect), drop() {} };
  }
  const { url, drop } = await emptyPostgres();
  return { url, db: await openDatabase(url), drop };
}
