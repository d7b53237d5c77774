import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { announce, inboxOf } from '../../testing/chat';
import { startServer } from '../../testing/server';

const FAMILIES = ['parent', 'coParent', 'classmateParent'];

async function holders({ db }) {
  const rows = await db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'userId')
    .select('displayName')
    .execute();
  return rows.map(({ displayName }) => displayName).sort();
}

const link = ({ db, ids }, parent, child) =>
  db
    .insertInto('parentLinks')
    .values({ parentId: ids[parent], childId: ids[child], relation: 'mother', createdAt: '' })
    .execute();

test.each([
  ['teacher', 'group', 'group', [...FAMILIES, 'coTeacher']],
  ['branchAdmin', 'branch', 'branch', [...FAMILIES, 'teacher', 'coTeacher']],
  ['branchAdmin', 'child', 'child', ['parent', 'coParent']],
  [
    'admin',
    'institution',
    null,
    [
      ...FAMILIES,
      'farParent',
      'newcomer',
      'teacher',
      'coTeacher',
      'idleTeacher',
      'otherTeacher',
      'branchAdmin',
      'otherAdmin',
    ],
  ],
])(
  '%s’s announcement to a %s reaches each of its audience once',
  async (author, scope, target, audience) => {
    const server = await startServer();
    await link(server, 'parent', 'classmate');
    const clientId = randomUUID();
    const post = () => announce(server.as[author], scope, server.ids[target], { clientId });
    const { body } = await post();
    expect((await post()).body.id).toBe(body.id);
    expect(await holders(server)).toEqual(audience.toSorted());
    expect(body.reach).toEqual({ sent: audience.length, read: 0 });
  },
);

test('staff post only where they work', async () => {
  const { as, ids } = await startServer();
  for (const [author, scope, target, status] of [
    ['teacher', 'institution', null, 403],
    ['teacher', 'branch', 'branch', 403],
    ['teacher', 'child', 'child', 403],
    ['teacher', 'group', 'otherGroup', 404],
    ['branchAdmin', 'institution', null, 403],
    ['branchAdmin', 'branch', 'otherBranch', 404],
    ['branchAdmin', 'child', 'farChild', 404],
    ['admin', 'group', 'child', 404],
  ]) {
    expect((await announce(as[author], scope, ids[target])).status, `${author} ${scope}`).toBe(
      status,
    );
  }
  expect((await announce(as.admin, 'group')).body.fields).toEqual({
    targetId: 'Choose who the announcement is for.',
  });
  expect(
    (await announce(as.admin, 'institution', null, { title: { ru: ' ' } })).body.fields,
  ).toEqual({
    title: 'Fill this in at least one language.',
  });
});

test('it is for those in the audience when it is posted, while their child is theirs', async () => {
  const server = await startServer();
  const { as, ids, db } = server;
  const path = `/announcements/${(await announce(as.admin, 'child', ids.child)).body.id}`;
  await link(server, 'farParent', 'child');
  await db.deleteFrom('parentLinks').where('parentId', '=', ids.coParent).execute();

  expect((await as.parent.get(path)).body).toMatchObject({
    targetName: { az: 'Aylin Əliyeva' },
    reach: null,
  });
  for (const name of ['farParent', 'coParent', 'teacher', 'otherAdmin']) {
    expect((await as[name].get(path)).status, name).toBe(404);
    expect((await as[name].get('/announcements')).body.items).toEqual([]);
  }
  expect(await inboxOf(as.coParent)).toMatchObject({ items: [], unreadCount: 0 });
});

test('staff see how many have read it, and withdrawing empties every Inbox', async () => {
  const { as, connect } = await startServer();
  const parent = await connect(as.parent);
  const { id } = (await announce(as.admin, 'institution')).body;
  expect(await parent.waitFor('notification.new')).toMatchObject({
    targetRef: `announcement:${id}`,
    alert: true,
  });
  await as.coParent.post('/notifications/read', {});
  expect((await as.admin.get('/announcements')).body.items[0].reach).toEqual({ sent: 11, read: 1 });

  expect((await as.branchAdmin.delete(`/announcements/${id}`)).status).toBe(404);
  await as.admin.delete(`/announcements/${id}`);
  await parent.waitFor('inbox.changed');
  expect((await inboxOf(as.parent)).items).toEqual([]);
  expect((await as.admin.get(`/announcements/${id}`)).status).toBe(404);
});
