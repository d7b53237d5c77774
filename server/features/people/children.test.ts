import { expect, test } from 'vitest';
import { multipart, photo } from '../../testing/files';
import { startServer, TODAY } from '../../testing/server';

const addChild = (as, ids, firstName, more = {}) =>
  as.admin.post('/children', {
    firstName,
    lastName: 'Sınaq',
    birthDate: '03.04.2022',
    branchId: ids.branch,
    ...more,
  });

test('children are paged in the order of the Azerbaijani alphabet', async () => {
  const { as, ids } = await startServer();
  const names = [
    'Cavid',
    'Çinarə',
    'Elvin',
    'Əli',
    'Həsən',
    'Xədicə',
    'Işıq',
    'İlkin',
    'Kamal',
    'Qasım',
    'Leyla',
  ];
  for (let round = 0; round < 5; round++)
    for (const name of names.toReversed()) await addChild(as, ids, name);
  const first = (await as.admin.get('/children?search=sinaq')).body;
  const second = (await as.admin.get(`/children?search=sinaq&cursor=${first.nextCursor}`)).body;
  expect([...first.items, ...second.items].map(({ firstName }) => firstName)).toEqual(
    names.flatMap((name) => Array(5).fill(name)),
  );
  expect([first.items[0].birthDate, second.nextCursor]).toEqual(['2022-04-03', null]);
  expect((await addChild(as, ids, 'Nur', { birthDate: '2025-03-13' })).body.code).toBe(
    'birth_date_invalid',
  );
});

test('unlinking acts at once on routes, the photo, the socket and the Inbox', async () => {
  const { as, ids, connect } = await startServer();
  const { body, headers } = await multipart({}, await photo());
  const { photoId } = (await as.admin.put(`/children/${ids.child}/photo`, body, headers)).body;
  const checkIn = (arrivedAt) =>
    as.teacher.put(`/children/${ids.child}/attendance/${TODAY}`, { status: 'present', arrivedAt });
  await checkIn('08:40');
  const paths = [`/children/${ids.child}/days/today`, `/files/${photoId}`];
  for (const path of paths) expect((await as.parent.get(path)).status).toBe(200);
  const live = await connect(as.parent);

  await as.admin.delete(`/children/${ids.child}/parents/${ids.parent}`);
  await checkIn('08:45');
  for (const path of paths) expect((await as.parent.get(path)).status).toBe(404);
  expect(await live.settled()).toEqual([{ type: 'access.changed' }]);
  expect((await as.parent.get('/notifications')).body.items).toEqual([]);

  await as.admin.delete(`/children/${ids.child}/photo`);
  expect((await as.admin.get(`/files/${photoId}`)).status).toBe(404);
});

test('only a parent is linked, and only a teacher is given a group', async () => {
  const { as, ids } = await startServer();
  expect(
    (await as.admin.put(`/children/${ids.child}/parents/${ids.teacher}`, { relation: 'mother' }))
      .body.code,
  ).toBe('not_a_parent');
  expect(
    (await as.admin.patch(`/groups/${ids.group}`, { teacherIds: [ids.parent] })).body.code,
  ).toBe('not_a_teacher');
});

test('a change of branch takes the child and its parents from the old staff', async () => {
  const { as, ids } = await startServer();
  await as.admin.put(`/children/${ids.classmate}/parents/${ids.coParent}`, { relation: 'father' });
  await as.admin.patch(`/children/${ids.child}`, { branchId: ids.otherBranch });
  for (const client of [as.teacher, as.branchAdmin])
    expect((await client.get(`/children/${ids.child}/days/today`)).status).toBe(404);
  expect((await as.branchAdmin.get(`/users/${ids.parent}`)).status).toBe(404);
  expect((await as.otherAdmin.get(`/users/${ids.parent}`)).body.manageable).toBe(true);
  expect((await as.otherAdmin.get(`/users/${ids.coParent}`)).body.manageable).toBe(false);
});

test('an archived child leaves the roster and keeps its history, and only an empty group closes', async () => {
  const { as, ids } = await startServer();
  await as.admin.patch(`/children/${ids.farChild}`, { active: false });
  expect((await as.otherTeacher.get(`/children/${ids.farChild}/days/today`)).status).toBe(404);
  expect((await as.farParent.get(`/children/${ids.farChild}/enrolments`)).body.items).toMatchObject(
    [{ status: 'ended' }],
  );
  expect((await as.admin.get('/children?status=archived')).body.items).toMatchObject([
    { id: ids.farChild },
  ]);
  expect((await as.admin.patch(`/groups/${ids.group}`, { active: false })).body.code).toBe(
    'group_not_empty',
  );
  expect((await as.admin.patch(`/groups/${ids.otherGroup}`, { active: false })).body.active).toBe(
    false,
  );
  expect(
    (await as.admin.post('/groups', { branchId: ids.branch, name: ' GROUP ' })).body.code,
  ).toBe('group_name_taken');
});

test('the overview counts today’s attendance, and a child in two groups once', async () => {
  const { as, ids } = await startServer();
  const club = (await as.admin.post('/groups', { branchId: ids.branch, name: 'Klub' })).body;
  await as.admin.post('/enrolments', { childId: ids.child, groupId: club.id, startDate: TODAY });
  await as.teacher.put(`/children/${ids.child}/attendance/${TODAY}`, {
    status: 'present',
    arrivedAt: '08:40',
  });
  await as.teacher.put(`/children/${ids.classmate}/attendance/${TODAY}`, { status: 'excused' });
  const { attendance, groups } = (await as.admin.get('/console/overview')).body;
  expect(attendance).toEqual({ enrolled: 3, here: 1, left: 0, away: 1, unrecorded: 1 });
  expect(
    groups.map((group) => [group.name, group.attendance.here, group.attendance.enrolled]),
  ).toEqual([
    ['group', 1, 2],
    ['Klub', 1, 1],
    ['otherGroup', 0, 1],
  ]);
});
