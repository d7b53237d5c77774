import { expect, test } from 'vitest';
import { insertMany } from '../../db/helpers';
import { nameColumns, newId } from '../../db/values';
import { remindersJob } from '../../jobs/reminders';
import { eventIn } from '../../testing/events';
import { startServer } from '../../testing/server';

async function start() {
  const server = await startServer();
  const { as, ids } = server;
  return {
    ...server,
    add: async (az, more?) =>
      (await as.admin.post('/events', eventIn(ids.branch, { title: { az }, ...more }))).body,
    titles: async (caller, path) =>
      (await caller.get(path)).body.items.map(({ title }) => title.az),
    calendar: `/children/${ids.child}/events`,
  };
}

const between = (from, to) => ({ startsAt: `2025-03-${from}:00Z`, endsAt: `2025-03-${to}:00Z` });

test('a child’s calendar has the branch’s and the group’s events until they end, soonest first', async () => {
  const { as, ids, db, add, titles, calendar } = await start();
  const nextDoor = newId();
  await insertMany(db, 'groups', [
    {
      id: nextDoor,
      branchId: ids.branch,
      name: 'Arılar',
      active: true,
      createdAt: '',
      ...nameColumns('Arılar'),
    },
  ]);
  await add('Later');
  await add('Ours', { groupIds: [ids.group, nextDoor], ...between('14T07:00', '14T08:00') });
  await add('Running', between('12T10:00', '12T12:00'));
  await add('Over', between('12T10:00', '12T11:00'));
  await add('Far', { branchId: ids.otherBranch });
  const theirs = await add('Theirs', { groupIds: [nextDoor] });

  expect(await titles(as.parent, calendar)).toEqual(['Running', 'Ours', 'Later']);
  expect((await as.parent.get(calendar)).body.items[1].groupNames).toEqual(['Arılar', 'group']);
  expect((await as.parent.get(`/events/${theirs.id}`)).status).toBe(404);
  expect(await titles(as.teacher, '/events')).toEqual(['Running', 'Ours', 'Later']);
  expect(await titles(as.otherAdmin, '/events')).toEqual(['Far']);
  expect(await titles(as.admin, '/events?when=past')).toEqual(['Over']);
  expect(await titles(as.admin, '/events?search=THEIRS')).toEqual(['Theirs']);
});

test('an event must end after it starts, and stay within the caller’s branch and its groups', async () => {
  const { as, ids, add, titles } = await start();
  expect((await add('Early', between('14T08:00', '14T08:00'))).fields.endsAt).toMatch(/end after/);
  expect((await add('Mixed', { groupIds: [ids.group, ids.otherGroup] })).fields.groupIds).toMatch(
    /this branch/,
  );
  const { id } = await add('Kept');
  expect((await as.branchAdmin.put(`/events/${id}`, eventIn(ids.otherBranch))).status).toBe(404);
  expect((await as.otherAdmin.put(`/events/${id}`, eventIn(ids.otherBranch))).status).toBe(404);
  expect(await titles(as.admin, '/events')).toEqual(['Kept']);
});

test('moving or removing an event takes back its reminder', async () => {
  const { as, ids, db, context, add, titles, calendar } = await start();
  const remindedOf = async () => {
    await remindersJob.run(context);
    const rows = await db
      .selectFrom('notifications')
      .select('body')
      .where('userId', '=', ids.parent)
      .execute();
    return rows.map(({ body }) => body.en);
  };
  const { id } = await add('Trip', { groupIds: [ids.group], ...between('13T07:00', '13T09:00') });
  expect(await remindedOf()).toEqual([expect.stringContaining('11:00')]);
  await as.admin.put(`/events/${id}`, eventIn(ids.branch, between('13T08:00', '13T09:00')));
  expect(await remindedOf()).toEqual([expect.stringContaining('12:00')]);
  await as.admin.delete(`/events/${id}`);
  expect(await remindedOf()).toEqual([]);
  expect(await titles(as.parent, calendar)).toEqual([]);
});
