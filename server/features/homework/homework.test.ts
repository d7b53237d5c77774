import { expect, test } from 'vitest';
import { missedHomeworkJob } from '../../jobs/missedHomework';
import { remindersJob } from '../../jobs/reminders';
import { pdf, upload } from '../../testing/files';
import { startServer, TODAY } from '../../testing/server';

async function start() {
  const server = await startServer();
  const { as, ids } = server;
  return {
    ...server,
    give: async (dueDate, title = 'Draw') =>
      (await as.teacher.post('/homework', { groupId: ids.group, title, body: '', dueDate })).body
        .id,
    mark: (caller, id, state) => as[caller].put(`/children/${ids.child}/homework/${id}`, { state }),
    tab: async (tab) =>
      (await as.parent.get(`/children/${ids.child}/homework?tab=${tab}`)).body.items.map(
        ({ title, state }) => `${title} ${state}`,
      ),
  };
}

test('work is open until its day ends, then overdue, and done once marked', async () => {
  const { give, mark, tab, setNow } = await start();
  const id = await give(TODAY, 'Today');
  await give('2025-03-11', 'Yesterday');
  expect([await tab('open'), await tab('overdue')]).toEqual([
    ['Today assigned'],
    ['Yesterday assigned'],
  ]);
  setNow('2025-03-12T20:00:00Z');
  expect(await tab('open')).toEqual([]);

  await mark('parent', id, 'doneAtHome');
  expect(await tab('done')).toEqual(['Today doneAtHome']);
  expect((await mark('parent', id, 'confirmed')).status).toBe(403);
  await mark('teacher', id, 'confirmed');
  expect((await mark('parent', id, 'assigned')).body.code).toBe('homework_confirmed');
  expect([await tab('done'), await tab('overdue')]).toEqual([
    ['Today confirmed'],
    ['Yesterday assigned'],
  ]);
});

test('it turns missed after more than 7 days, also after downtime, and can still be done', async () => {
  const { give, mark, tab, setNow, context, as } = await start();
  const [seventh, eighth] = [
    await give('2025-03-15', 'Seventh'),
    await give('2025-03-14', 'Eighth'),
  ];
  setNow('2025-03-22T08:00:00Z');
  await missedHomeworkJob.run(context);
  await missedHomeworkJob.run(context);
  expect(await tab('overdue')).toEqual(['Seventh assigned', 'Eighth missed']);

  await mark('parent', eighth, 'doneAtHome');
  await as.teacher.patch(`/homework/${eighth}`, { dueDate: '2025-03-01' });
  await as.teacher.patch(`/homework/${seventh}`, { dueDate: '25.03.2025' });
  expect([await tab('done'), await tab('open')]).toEqual([
    ['Eighth doneAtHome'],
    ['Seventh assigned'],
  ]);
});

test('a child who joins later inherits nothing, and a parent sees no other child’s state', async () => {
  const { give, as, ids, db } = await start();
  const id = await give('2025-03-11');
  await db
    .updateTable('enrolments')
    .set({ groupId: ids.group })
    .where('childId', '=', ids.farChild)
    .execute();
  expect(
    (await as.farParent.get(`/children/${ids.farChild}/homework?tab=overdue`)).body.items,
  ).toEqual([]);
  expect((await as.farParent.get(`/homework/${id}`)).status).toBe(404);
  expect((await as.parent.get(`/homework/${id}`)).body.statuses).toMatchObject([
    { childId: ids.child },
  ]);
  expect((await as.teacher.get(`/homework/${id}`)).body.statuses).toHaveLength(2);
});

test('the reminder goes once, the day before, to those who have not done it', async () => {
  const { give, mark, as, context } = await start();
  const id = await give('2025-03-13');
  await give('2025-03-14');
  await mark('parent', id, 'doneAtHome');
  await remindersJob.run(context);
  await remindersJob.run(context);
  const reminders = async (client) =>
    (await client.get('/notifications')).body.items.filter(({ kind }) => kind === 'reminder');
  expect(await reminders(as.classmateParent)).toMatchObject([{ targetRef: `homework:${id}` }]);
  expect(await reminders(as.parent)).toEqual([]);
});

test('an attachment opens only for those who have the task, and goes with it', async () => {
  const { give, mark, as } = await start();
  const id = await give(TODAY);
  const { publicId } = (await upload(as.teacher, `/homework/${id}/files`, {}, await pdf())).body;
  const statusFor = async (caller) => (await as[caller].get(`/files/${publicId}`)).status;
  expect(await Promise.all(['parent', 'farParent', 'idleTeacher', 'guest'].map(statusFor))).toEqual(
    [200, 404, 404, 401],
  );

  await mark('parent', id, 'doneAtHome');
  expect((await as.teacher.delete(`/homework/${id}`)).body.code).toBe('homework_has_history');
  await mark('parent', id, 'assigned');
  await as.teacher.delete(`/homework/${id}`);
  expect(await statusFor('teacher')).toBe(404);
});

test('new homework joins the child’s day at once, and shows as coming up', async () => {
  const { give, as, ids, connect } = await start();
  const live = await connect(as.parent);
  const id = await give('2025-03-13');
  expect(await live.settled()).toEqual([{ type: 'day.changed', childId: ids.child, date: TODAY }]);
  expect((await as.parent.get(`/children/${ids.child}/days/today`)).body).toMatchObject({
    timeline: [{ id, kind: 'homework' }],
    homeworkDue: [{ id, dueDate: '2025-03-13' }],
  });
});
