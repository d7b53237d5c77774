import { describe, expect, test } from 'vitest';
import { PASSWORD } from '../../testing/school';
import { clientOf, startServer } from '../../testing/server';

const account = (ids, more = {}) => ({
  role: 'parent',
  login: '050 123 45 67',
  displayName: 'Lalə İsmayılova',
  branchIds: [ids.branch],
  ...more,
});
const namesOf = ({ body }) => body.items.map(({ displayName }) => displayName);

test('an issued password is shown once, must be changed, and is in no audit row', async () => {
  const { as, ids, app, db } = await startServer();
  const { id, temporaryPassword } = (await as.admin.post('/users', account(ids))).body;
  expect((await as.admin.get(`/users/${id}`)).body).not.toHaveProperty('temporaryPassword');
  const { body } = await as.guest.post('/auth/login', {
    login: '+994501234567',
    password: temporaryPassword,
  });
  expect(body.mustChangePassword).toBe(true);
  expect(
    (await clientOf(app, body.accessToken).get(`/children/${ids.child}/enrolments`)).body.code,
  ).toBe('password_change_required');
  const audit = await db.selectFrom('audit').selectAll().execute();
  expect(audit).toMatchObject([{ action: 'POST /users', actorId: ids.admin, targetId: id }]);
  expect(JSON.stringify(audit)).not.toContain(temporaryPassword);
});

test('each spelling of a login is one login, and a mistyped phone is refused', async () => {
  const { as, ids } = await startServer();
  await as.admin.post('/users', account(ids));
  for (const login of ['(050) 123-45-67', '+994501234567', 'ADMİN']) {
    const { status, body } = await as.admin.post('/users', account(ids, { login }));
    expect([status, body.code, Object.keys(body.fields)]).toEqual([409, 'login_taken', ['login']]);
  }
  for (const login of ['050 123 45 6', 'two words']) {
    expect((await as.admin.post('/users', account(ids, { login }))).status).toBe(400);
  }
  for (const search of ['ismayil', 'Исмайылова', '050 123', '501234567']) {
    expect(
      namesOf(await as.admin.get(`/users?search=${encodeURIComponent(search)}`)),
      search,
    ).toEqual(['Lalə İsmayılova']);
  }
});

test('a new password ends the sign-ins and the sockets', async () => {
  const { as, ids, connect } = await startServer();
  const live = await connect(as.parent);
  const { temporaryPassword } = (await as.branchAdmin.post(`/users/${ids.parent}/password`)).body;
  expect(await live.closed).toBe(4403);
  expect((await as.parent.get('/me')).status).toBe(401);
  expect((await as.guest.post('/auth/login', { login: 'parent', password: PASSWORD })).status).toBe(
    401,
  );
  expect(
    (await as.guest.post('/auth/login', { login: 'parent', password: temporaryPassword })).body
      .mustChangePassword,
  ).toBe(true);
  expect((await as.admin.post(`/users/${ids.admin}/password`)).body.code).toBe('own_password');
});

test('disabling acts at once, and enabling brings back no old sign-in', async () => {
  const { as, ids, connect } = await startServer();
  const live = await connect(as.parent);
  await as.admin.patch(`/users/${ids.parent}`, { status: 'disabled' });
  expect(await live.closed).toBe(4403);
  expect((await as.parent.get('/me')).body.code).toBe('disabled');
  await as.admin.patch(`/users/${ids.parent}`, { status: 'active' });
  expect((await as.parent.get('/me')).status).toBe(401);
  expect((await as.guest.post('/auth/login', { login: 'parent', password: PASSWORD })).status).toBe(
    200,
  );
});

test('the last administrator of all branches stays, even when two remove each other at once', async () => {
  const { as, ids, db } = await startServer();
  for (const change of [{ status: 'disabled' }, { allBranches: false }]) {
    expect((await as.admin.patch(`/users/${ids.admin}`, change)).body.code).toBe(
      'last_administrator',
    );
  }
  await as.admin.patch(`/users/${ids.branchAdmin}`, { allBranches: true });
  await Promise.all([
    as.admin.patch(`/users/${ids.branchAdmin}`, { status: 'disabled' }),
    as.branchAdmin.patch(`/users/${ids.admin}`, { status: 'disabled' }),
  ]);
  expect(
    await db
      .selectFrom('users')
      .select('id')
      .where('allBranches', '=', true)
      .where('status', '=', 'active')
      .execute(),
  ).toHaveLength(1);
});

test('a teacher taken off a branch leaves its groups', async () => {
  const { as, ids } = await startServer();
  await as.admin.patch(`/users/${ids.teacher}`, { branchIds: [ids.otherBranch] });
  expect((await as.teacher.get('/me')).body.groups).toEqual([]);
  expect((await as.teacher.get(`/children/${ids.child}/days/today`)).status).toBe(404);
});

describe('an administrator of one branch', () => {
  test('lists nothing of another, whatever the filter', async () => {
    const { as, ids } = await startServer();
    expect(namesOf(await as.otherAdmin.get('/users')).sort()).toEqual([
      'farParent',
      'otherAdmin',
      'otherTeacher',
    ]);
    for (const path of [
      `/users?branchId=${ids.branch}`,
      `/children?branchId=${ids.branch}`,
      `/children?groupId=${ids.group}`,
      '/children?search=aylin',
      `/groups?branchId=${ids.branch}`,
    ]) {
      expect((await as.otherAdmin.get(path)).body.items, path).toEqual([]);
    }
    const seen = JSON.stringify([
      (await as.otherAdmin.get('/console/choices')).body,
      (await as.otherAdmin.get(`/console/overview?branchId=${ids.branch}`)).body,
    ]);
    for (const id of [ids.branch, ids.group, ids.teacher]) expect(seen).not.toContain(id);
  });

  test('grants no wider reach, to others or to themselves', async () => {
    const { as, ids } = await startServer();
    for (const [wider, status] of [
      [{ allBranches: true }, 403],
      [{ branchIds: [ids.branch, ids.otherBranch] }, 404],
      [{ branchIds: [] }, 400],
    ]) {
      expect(
        (await as.branchAdmin.post('/users', account(ids, { role: 'admin', ...wider }))).status,
      ).toBe(status);
      expect((await as.branchAdmin.patch(`/users/${ids.branchAdmin}`, wider)).status).toBe(status);
    }
    expect((await as.branchAdmin.patch(`/users/${ids.parent}`, { role: 'admin' })).body.role).toBe(
      'parent',
    );
  });

  test('cannot take over an account that also reaches another branch', async () => {
    const { as, ids } = await startServer();
    await as.admin.put(`/children/${ids.farChild}/parents/${ids.parent}`, { relation: 'mother' });
    await as.admin.patch(`/groups/${ids.otherGroup}`, { teacherIds: [ids.teacher] });
    await as.admin.patch(`/users/${ids.otherAdmin}`, { branchIds: [ids.branch, ids.otherBranch] });
    await as.admin.patch(`/users/${ids.admin}`, { branchIds: [ids.branch] });
    for (const [name, status] of [
      ['parent', 403],
      ['teacher', 403],
      ['otherAdmin', 403],
      ['admin', 404],
      ['farParent', 404],
    ]) {
      expect((await as.branchAdmin.post(`/users/${ids[name]}/password`)).status, name).toBe(status);
      for (const change of [
        { login: 'mine' },
        { status: 'disabled' },
        { branchIds: [ids.branch] },
      ]) {
        expect((await as.branchAdmin.patch(`/users/${ids[name]}`, change)).status, name).toBe(
          status,
        );
      }
    }
    expect((await as.branchAdmin.get(`/users/${ids.parent}`)).body).toMatchObject({
      manageable: false,
      children: [{ id: ids.child }],
    });
  });

  test('cannot pull in another branch’s people, nor send a child there', async () => {
    const { as, ids } = await startServer();
    const admin = as.branchAdmin;
    const relation = 'mother';
    const replies = await Promise.all([
      admin.put(`/children/${ids.child}/parents/${ids.farParent}`, { relation }),
      admin.put(`/children/${ids.farChild}/parents/${ids.parent}`, { relation }),
      admin.post('/users', account(ids, { link: { childId: ids.farChild, relation } })),
      admin.patch(`/groups/${ids.group}`, { teacherIds: [ids.otherTeacher] }),
      admin.patch(`/children/${ids.farChild}`, { branchId: ids.branch }),
      admin.patch(`/children/${ids.child}`, { branchId: ids.otherBranch }),
      admin.post('/enrolments', {
        childId: ids.farChild,
        groupId: ids.group,
        startDate: '2025-03-01',
      }),
      admin.post(`/enrolments/${ids.childEnrolment}/move`, {
        groupId: ids.otherGroup,
        startDate: '2025-03-12',
      }),
    ]);
    expect(replies.map(({ status }) => status)).toEqual(replies.map(() => 404));
  });
});
