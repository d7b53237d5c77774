import { expect, test } from 'vitest';
import { newId } from '../db/values';
import { inboxOf } from '../testing/chat';
import { NOW, startServer } from '../testing/server';
import { remindersJob } from './reminders';

/** Runs the job twice at a time in Baku, and gives the English titles in an Inbox. */
const runner =
  ({ as, context, setNow }) =>
  async (localTime, who = 'parent') => {
    setNow(`${localTime}:00+04:00`);
    await remindersJob.run(context);
    await remindersJob.run(context);
    return (await inboxOf(as[who])).items.map(({ title }) => title.en);
  };

test('an event is recalled once, in the daytime before it, to those it is for', async () => {
  const server = await startServer();
  const { as, db, ids } = server;
  const titlesAt = runner(server);
  const event = {
    id: newId(),
    branchId: ids.branch,
    title: { az: 'Konsert', ru: 'Концерт' },
    place: 'Zal',
    wholeBranch: false,
    search: '',
    createdAt: NOW,
  };
  // 00:30 on the 14th in Baku is still the 13th in UTC.
  await db
    .insertInto('events')
    .values({ ...event, startsAt: '2025-03-13T20:30:00.000Z', endsAt: '2025-03-13T22:00:00.000Z' })
    .execute();
  await db.insertInto('eventGroups').values({ eventId: event.id, groupId: ids.group }).execute();

  expect(await titlesAt('2025-03-12T15:00')).toEqual([]);
  expect(await titlesAt('2025-03-13T08:59')).toEqual([]);
  expect(await titlesAt('2025-03-13T09:00')).toEqual(['Tomorrow: Konsert']);
  await as.parent.post('/notifications/read', {});
  await titlesAt('2025-03-13T15:00');
  expect(await inboxOf(as.parent)).toMatchObject({
    unreadCount: 0,
    items: [
      {
        kind: 'reminder',
        childId: ids.child,
        targetRef: `event:${event.id}`,
        title: { ru: 'Завтра: Концерт' },
        body: { ru: '14 марта · 00:30 · Zal' },
      },
    ],
  });
  expect(await titlesAt('2025-03-13T15:00', 'teacher')).toHaveLength(1);
  expect(await titlesAt('2025-03-13T15:00', 'farParent')).toEqual([]);
});

async function withCharges() {
  const server = await startServer();
  const charge = { month: '2025-03', amount: 30_000, edited: false };
  await server.db
    .insertInto('charges')
    .values([
      { ...charge, childId: server.ids.child, paid: 15_000 },
      { ...charge, childId: server.ids.classmate, paid: 30_000 },
    ])
    .execute();
  return server;
}

const [DUE, LATE] = ['Aylin: payment is due soon', 'Aylin: payment is overdue'];

test('what is unpaid is recalled on the 8th and when it turns overdue', async () => {
  const server = await withCharges();
  const titlesAt = runner(server);
  expect(await titlesAt('2025-03-07T12:00')).toEqual([]);
  expect(await titlesAt('2025-03-08T09:00')).toEqual([DUE]);
  expect(await titlesAt('2025-03-10T19:00')).toEqual([DUE]);
  expect(await titlesAt('2025-03-11T00:00')).toEqual([DUE]);
  expect(await titlesAt('2025-03-11T09:00')).toEqual([LATE, DUE]);
  expect(await titlesAt('2025-03-20T09:00')).toEqual([LATE, DUE]);
  expect(await titlesAt('2025-03-20T09:00', 'classmateParent')).toEqual([]);
  expect((await inboxOf(server.as.coParent)).items[1].body.en).toBe(
    '₼150.00 is left to pay for March 2025, by 10 March.',
  );
});

test('after downtime only the reminder that is still true goes out', async () => {
  const titlesAt = runner(await withCharges());
  expect(await titlesAt('2025-03-13T20:00')).toEqual([]);
  expect(await titlesAt('2025-03-14T10:00')).toEqual([LATE]);
});
