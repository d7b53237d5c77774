// The public catalogue is built and compressed once per change. Each request reads the stamp of the
// last change from the database, so that every server process drops a withdrawn record at once.
import type { Catalogue } from '@kp/contract/api/catalogue';
import { catalogueOut } from '@kp/contract/api/catalogueRecords';
import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { writeMeta } from '../../db/helpers';
import { prepared } from '../../db/prepared';
import type { Db } from '../../db/tables/index';
import { newId } from '../../db/values';
import type { Context } from '../../live/context';
import type { Commit } from '../endpoint';
import { readCatalogue } from './read';

const STAMP = 'catalogueStamp';

export type Edition = { catalogue: Catalogue; json: Buffer; gzipped: Buffer; etag: string };

const readStamp = prepared((db) => db.selectFrom('meta').select('value').where('key', '=', STAMP));
const latest = new WeakMap<Db, { stamp: string; edition: Promise<Edition> }>();

async function buildEdition({ db, clock }: Pick<Context, 'db' | 'clock'>): Promise<Edition> {
  const catalogue = catalogueOut.parse(await readCatalogue(db, clock.today()));
  const json = Buffer.from(JSON.stringify(catalogue));
  return {
    catalogue,
    json,
    gzipped: await promisify(gzip)(json, { level: 9 }),
    etag: `W/"${hash('sha1', json, 'base64url')}"`,
  };
}

export async function currentEdition(context: Pick<Context, 'db' | 'clock'>) {
  const { db, clock } = context;
  // The date is part of it because closed days that have passed are left out.
  const stamp = `${(await readStamp(db, {}))[0]?.value} ${clock.today()}`;
  const known = latest.get(db);
  if (known?.stamp === stamp) return known.edition;
  const edition = buildEdition(context);
  latest.set(db, { stamp, edition });
  edition.catch(() => latest.delete(db));
  return edition;
}

/** Every write to the catalogue goes through here. The stamp's row also makes them take turns. */
export const revise = <Result>(commit: Commit, work: (db: Db) => Promise<Result>) =>
  commit(async ({ db }) => {
    await writeMeta(db, STAMP, newId());
    return work(db);
  });
