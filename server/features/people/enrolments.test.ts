import { expect, test } from 'vitest';
import { newId } from '../../db/values';
import { startServer, TODAY } from '../../testing/server';

async function setUp() {
  const server = await startServer();
  const { as, ids, db, context } = server;
  const addCourse = async (kind, monthlyPrice) => {
    const course = {
      id: newId(),
      branchId: ids.branch,
      kind,
      title: { az: kind },
      content: {},
      scheduleText: {},
      ageMin: 24,
      ageMax: 72,
      monthlyPrice,
      active: true,
      createdAt: context.clock.now(),
    };
    await db.insertInto('courses').values(course).execute();
    return course.id;
  };
  const group = (
    await as.admin.post('/groups', {
      branchId: ids.branch,
      name: 'Günəş',
      programmeId: await addCourse('programme', 45_000),
      teacherIds: [ids.idleTeacher],
    })
  ).body;
  const child = (
    await as.admin.post('/children', {
      firstName: 'Nur',
      lastName: 'Sınaq',
      birthDate: '2021-04-03',
      branchId: ids.branch,
    })
  ).body;
  return {
    ...server,
    groupId: group.id,
    childId: child.id,
    courseId: await addCourse('course', 8_050),
    enrol: async (body) =>
      (await as.admin.post('/enrolments', { childId: child.id, startDate: TODAY, ...body })).body,
    charges: async (id = child.id) =>
      Object.fromEntries(
        (await as.admin.get(`/children/${id}/payments`)).body.months.map(({ month, due }) => [
          month,
          due,
        ]),
      ),
    sees: async (name, id = child.id) =>
      (await as[name].get(`/children/${id}/days/today`)).status === 200,
  };
}

test('the fee defaults from the programme or course, and the month’s charge follows', async () => {
  const { as, enrol, charges, groupId, courseId } = await setUp();
  expect(await enrol({ groupId })).toMatchObject({
    monthlyFee: '450.00',
    billingFrom: '2025-03',
    teachers: ['idleTeacher'],
  });
  const course = await enrol({ courseId });
  expect(await charges()).toEqual({ '2025-03': '530.50' });
  await as.admin.patch(`/enrolments/${course.id}`, { monthlyFee: '60,5' });
  expect(await charges()).toEqual({ '2025-03': '510.50' });
});

test('one that began earlier is billed from next month, unless a month is chosen', async () => {
  const { enrol, charges, groupId, courseId } = await setUp();
  expect((await enrol({ groupId, startDate: '2024-09-02' })).billingFrom).toBe('2025-04');
  expect(await charges()).toEqual({});
  await enrol({ courseId, startDate: '2025-01-10', billingFrom: '2025-02' });
  expect(await charges()).toEqual({ '2025-02': '80.50', '2025-03': '80.50' });
});

test('refusals name their cause and leave nothing behind', async () => {
  const { as, ids, enrol, groupId, courseId, childId } = await setUp();
  const { id } = await enrol({ groupId });
  expect((await enrol({ groupId })).code).toBe('already_enrolled');
  expect((await enrol({ groupId: ids.otherGroup })).code).toBe('other_branch');
  expect((await enrol({ courseId, billingFrom: '2025-02' })).code).toBe('billing_before_start');
  for (const body of [{}, { groupId, courseId }])
    expect((await enrol(body)).fields.groupId).toMatch(/either/);
  expect((await as.admin.patch(`/enrolments/${id}`, { endDate: '2025-03-11' })).body.code).toBe(
    'end_before_start',
  );
  expect((await as.admin.get(`/children/${childId}/enrolments`)).body.items).toMatchObject([
    { id, endDate: null },
  ]);
});

test('a pause takes the child off the roster, and an end keeps it through the last day', async () => {
  const { as, ids, sees, setNow } = await setUp();
  const change = (body) => as.admin.patch(`/enrolments/${ids.childEnrolment}`, body);
  await change({ status: 'paused' });
  expect(await sees('teacher', ids.child)).toBe(false);
  await change({ status: 'active', endDate: TODAY });
  expect(await sees('teacher', ids.child)).toBe(true);
  setNow('2025-03-12T20:00:00Z');
  expect(await sees('teacher', ids.child)).toBe(false);
  expect((await as.parent.get(`/children/${ids.child}/enrolments`)).body.items).toMatchObject([
    { status: 'ended', endDate: TODAY },
  ]);
  expect((await change({ status: 'active' })).body.code).toBe('enrolment_ended');
});

test('a move changes teachers at once and bills the month once', async () => {
  const { as, ids, sees, charges, groupId, connect } = await setUp();
  const live = await connect(as.teacher);
  await as.admin.post(`/enrolments/${ids.childEnrolment}/move`, { groupId, startDate: TODAY });
  expect([await sees('teacher', ids.child), await sees('idleTeacher', ids.child)]).toEqual([
    false,
    true,
  ]);
  expect(await live.settled()).toEqual([{ type: 'access.changed' }]);
  expect(await charges(ids.child)).toEqual({ '2025-03': '450.00' });
});

test('a move keeps a pause and a last day', async () => {
  const { as, ids, groupId } = await setUp();
  await as.admin.patch(`/enrolments/${ids.childEnrolment}`, {
    status: 'paused',
    endDate: '2025-06-30',
  });
  const { body } = await as.admin.post(`/enrolments/${ids.childEnrolment}/move`, {
    groupId,
    startDate: TODAY,
  });
  expect(body).toMatchObject({ groupId, status: 'paused', endDate: '2025-06-30' });
});

test('a move on the first day corrects a wrong group', async () => {
  const { as, ids, enrol, sees, charges, groupId } = await setUp();
  const { id } = await enrol({ groupId });
  await as.admin.post(`/enrolments/${id}/move`, {
    groupId: ids.group,
    startDate: TODAY,
    monthlyFee: '300',
  });
  expect([await sees('idleTeacher'), await sees('teacher'), await charges()]).toEqual([
    false,
    true,
    { '2025-03': '300.00' },
  ]);
});

test('a move to another branch takes the child along and ends its courses', async () => {
  const { as, ids, enrol, sees, courseId } = await setUp();
  await enrol({ childId: ids.child, courseId, startDate: '2025-01-10' });
  const move = (startDate) =>
    as.admin.post(`/enrolments/${ids.childEnrolment}/move`, { groupId: ids.otherGroup, startDate });
  expect((await move('2025-04-01')).body.code).toBe('branch_move_later');
  await move(TODAY);
  expect([await sees('branchAdmin', ids.child), await sees('otherTeacher', ids.child)]).toEqual([
    false,
    true,
  ]);
  expect(
    (await as.parent.get(`/children/${ids.child}/enrolments`)).body.items.map(
      ({ status }) => status,
    ),
  ).toEqual(['active', 'ended', 'ended']);
});
