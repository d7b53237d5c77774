import type { RouteInput } from '@kp/contract/api/index';
import type { Actor } from '../../access/actor';
import { requireManaged } from '../../access/people';
import { insertMany } from '../../db/helpers';
import type { Db, Tables } from '../../db/tables/index';
import { newId } from '../../db/values';
import type { Change } from '../../live/change';
import { Problem } from '../../platform/errors';
import { tellAccessChanged } from './accessChanges';
import { linkParent } from './links';
import { accountNameColumns, lockPeople } from './rows';

type User = Tables['users'];
type NewAccount = Pick<
  User,
  'role' | 'login' | 'displayName' | 'passwordHash' | 'language' | 'allBranches' | 'createdAt'
>;

export const newAccountRow = (account: NewAccount): User => ({
  ...account,
  ...accountNameColumns(account),
  id: newId(),
  mustChangePassword: true,
  status: 'active',
});

async function requireFreeLogin(db: Db, login: string) {
  const owner = await db
    .selectFrom('users')
    .select('id')
    .where('login', '=', login)
    .executeTakeFirst();
  if (owner) throw new Problem('login_taken', { field: 'login' });
}

async function setBranches(db: Db, actor: Actor, userId: string, branchIds: string[]) {
  // Without a branch the account would pass out of its own administrator's sight.
  if (branchIds.length === 0 && !actor.allBranches)
    throw new Problem('branch_required', { field: 'branchIds' });
  await db.deleteFrom('userBranches').where('userId', '=', userId).execute();
  await insertMany(
    db,
    'userBranches',
    branchIds.map((branchId) => ({ userId, branchId })),
  );
}

export async function createAccount(
  change: Change,
  actor: Actor,
  body: RouteInput<'POST /users'>['body'],
  passwordHash: string,
) {
  const { db, clock } = change;
  const { role, login, displayName, link } = body;
  await lockPeople(db);
  await requireFreeLogin(db, login);
  const user = newAccountRow({
    role,
    login,
    displayName,
    passwordHash,
    language: body.language ?? 'az',
    allBranches: role === 'admin' && Boolean(body.allBranches),
    createdAt: clock.now(),
  });
  await db.insertInto('users').values(user).execute();
  await setBranches(db, actor, user.id, body.branchIds);
  if (link) await linkParent(change, { ...link, parentId: user.id });
  return { id: user.id };
}

async function requireInstitutionAdmin(db: Db) {
  const remaining = await db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and({ role: 'admin', allBranches: true, status: 'active' }))
    .executeTakeFirst();
  if (!remaining) throw new Problem('last_administrator');
}

/** A teacher taken off a branch leaves its groups too. */
const leaveOtherBranchesGroups = (db: Db, teacherId: string) =>
  db
    .deleteFrom('groupTeachers')
    .where('teacherId', '=', teacherId)
    .where(
      'groupId',
      'not in',
      db
        .selectFrom('groups')
        .innerJoin('userBranches', 'userBranches.branchId', 'groups.branchId')
        .select('groups.id')
        .where('userId', '=', teacherId),
    )
    .execute();

export async function updateAccount(
  change: Change,
  actor: Actor,
  id: string,
  { branchIds, ...edits }: RouteInput<'PATCH /users/:id'>['body'],
) {
  const { db } = change;
  await lockPeople(db);
  await requireManaged(db, actor, id);
  const before = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const after = { ...before, ...edits };
  if (after.login !== before.login) await requireFreeLogin(db, after.login);
  await db
    .updateTable('users')
    .set({
      ...edits,
      ...accountNameColumns(after),
      allBranches: after.role === 'admin' && after.allBranches,
    })
    .where('id', '=', id)
    .execute();
  if (before.allBranches) await requireInstitutionAdmin(db);
  if (branchIds) {
    await setBranches(db, actor, id, branchIds);
    await leaveOtherBranchesGroups(db, id);
  }
  if (after.status === 'disabled') change.closeSockets(id);
  // The sign-ins from before it was disabled, perhaps on a lost phone, do not come back.
  else if (before.status === 'disabled') await change.endSignIns(id);
  else tellAccessChanged(change, [id]);
}

export async function replacePassword(
  change: Change,
  actor: Actor,
  id: string,
  passwordHash: string,
) {
  if (id === actor.id) throw new Problem('own_password');
  await lockPeople(change.db);
  await requireManaged(change.db, actor, id);
  await change.endSignIns(id);
  await change.db
    .updateTable('users')
    .set({ passwordHash, mustChangePassword: true })
    .where('id', '=', id)
    .execute();
}
