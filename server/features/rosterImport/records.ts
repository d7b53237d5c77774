import type { Actor } from '../../access/actor';
import { seesAccount } from '../../access/people';
import { seesBranch } from '../../access/visibility';
import type { Db } from '../../db/tables/index';
import { chunksOf } from '../../db/values';
import { groupsWithPrice } from '../people/enrolments';
import type { Entry } from './entries';

async function inChunks<Key, Row>(keys: Key[], read: (chunk: Key[]) => Promise<Row[]>) {
  const rows: Row[] = [];
  for (const chunk of chunksOf([...new Set(keys)])) rows.push(...(await read(chunk)));
  return rows;
}

/** The stored records that a file's rows could mean, within the administrator's branches. */
export async function readRecords(db: Db, actor: Actor, entries: Entry[]) {
  const logins = entries.flatMap(({ parents }) => parents.map(({ login }) => login));
  const children = await inChunks(
    entries.map(({ birthDate }) => birthDate),
    (dates) =>
      db
        .selectFrom('children')
        .select(['id', 'firstName', 'lastName', 'birthDate', 'branchId', 'allergies', 'active'])
        .where('birthDate', 'in', dates)
        .where(seesBranch(actor, 'children.branchId'))
        .execute(),
  );
  const childIds = children.map(({ id }) => id);
  const linksIn = (table: 'parentLinks' | 'removedLinks') =>
    inChunks(childIds, (ids) =>
      db.selectFrom(table).select(['childId', 'parentId']).where('childId', 'in', ids).execute(),
    );
  return {
    children,
    branches: await db
      .selectFrom('branches')
      .select(['id', 'name'])
      .where(seesBranch(actor, 'branches.id'))
      .execute(),
    groups: await groupsWithPrice(db)
      .where('groups.active', '=', true)
      .where(seesBranch(actor, 'groups.branchId'))
      .execute(),
    enrolments: await inChunks(childIds, (ids) =>
      db
        .selectFrom('enrolments')
        .select(['childId', 'groupId', 'monthlyFee'])
        .where('childId', 'in', ids)
        .where('groupId', 'is not', null)
        .execute(),
    ),
    links: await linksIn('parentLinks'),
    removedLinks: await linksIn('removedLinks'),
    accounts: await inChunks(logins, (chunk) =>
      db
        .selectFrom('users')
        .select(['id', 'login', 'displayName', 'role', 'status', seesAccount(actor).as('seen')])
        .where('login', 'in', chunk)
        .execute(),
    ),
  };
}

export type Records = Awaited<ReturnType<typeof readRecords>>;
