import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startServer, TODAY } from '../../testing/server';

async function startThread() {
  const server = await startServer();
  const path = `/children/${server.ids.child}/notes`;
  return {
    ...server,
    path,
    write: (author, note) => author.post(path, { clientId: randomUUID(), ...note }),
    read: (reader, noteId) => reader.post(`${path}/read`, { noteId }),
    thread: async (reader) => (await reader.get(path)).body.items,
    dayOf: async (reader, date = 'today') =>
      (await reader.get(`/children/${server.ids.child}/days/${date}`)).body,
  };
}

test('one thread is shared by a child’s parents and teachers, who hear of each note', async () => {
  const { as, ids, write, thread, connect } = await startThread();
  const [teacher, stranger] = [await connect(as.coTeacher), await connect(as.classmateParent)];
  await write(as.parent, { text: '  Slept badly  ' });
  await write(as.teacher, { text: 'Thank you' });

  expect((await thread(as.coParent)).map((note) => [note.authorName, note.text])).toEqual([
    ['teacher', 'Thank you'],
    ['parent', 'Slept badly'],
  ]);
  const frames = await teacher.settled();
  expect(frames).toContainEqual({ type: 'day.changed', childId: ids.child, date: TODAY });
  expect(frames.filter(({ type }) => type === 'notification.new')).toMatchObject([
    { kind: 'note', title: { en: 'Aylin Əliyeva: a new note' } },
  ]);
  expect(await stranger.settled()).toEqual([]);
});

test('a note sent again, even days later, is stored once', async () => {
  const { as, path, thread, setNow } = await startThread();
  const note = { clientId: randomUUID(), text: 'Once' };
  const [first, second] = await Promise.all([
    as.parent.post(path, note),
    as.parent.post(path, note),
  ]);
  setNow('2025-03-20T08:00:00Z');
  expect([second.body, (await as.parent.post(path, note)).body]).toEqual([first.body, first.body]);
  expect(await thread(as.teacher)).toHaveLength(1);
});

test('a note has 1 to 1,000 characters', async () => {
  const { as, write } = await startThread();
  expect((await write(as.parent, { text: 'ə'.repeat(1000) })).status).toBe(200);
  for (const text of ['ə'.repeat(1001), '   ']) {
    const { status, body } = await write(as.parent, { text });
    expect([status, Object.keys(body.fields)]).toEqual([400, ['text']]);
  }
});

test('a long thread comes in pages, with nothing lost or repeated', async () => {
  const { as, path, write } = await startThread();
  for (let number = 0; number < 53; number++) await write(as.parent, { text: `${number}` });
  const first = (await as.teacher.get(path)).body;
  const second = (await as.teacher.get(`${path}?cursor=${first.nextCursor}`)).body;
  expect([...first.items, ...second.items].map((note) => Number(note.text))).toEqual(
    Array.from({ length: 53 }, (_, index) => 52 - index),
  );
  expect(second.nextCursor).toBeNull();
});

test('a teacher’s note stays unread for each parent until they read it, even a week on', async () => {
  const { as, write, read, thread, dayOf, setNow } = await startThread();
  const { body: note } = await write(as.teacher, { text: 'Bring a jumper' });
  setNow('2025-03-19T06:00:00Z');
  expect(await dayOf(as.parent)).toMatchObject({
    unreadNote: { text: 'Bring a jumper', authorName: 'teacher' },
    unreadCount: 1,
  });

  await read(as.parent, note.id);
  expect(await dayOf(as.parent)).toMatchObject({ unreadNote: null, unreadCount: 0 });
  expect((await dayOf(as.coParent)).unreadNote.id).toBe(note.id);
  expect((await thread(as.teacher))[0].readAt).toBe('2025-03-19T06:00:00.000Z');
});

test('reading covers no later note, and a stale mark undoes nothing', async () => {
  const { as, write, read, dayOf } = await startThread();
  const { body: first } = await write(as.teacher, { text: 'First' });
  const { body: second } = await write(as.teacher, { text: 'Second' });
  await read(as.parent, first.id);
  expect(await dayOf(as.parent)).toMatchObject({ unreadNote: { id: second.id }, unreadCount: 1 });
  await read(as.parent, second.id);
  await read(as.parent, first.id);
  expect((await dayOf(as.parent)).unreadNote).toBeNull();
});

test('a note of another child cannot be marked through one’s own', async () => {
  const { as, ids, read } = await startThread();
  const other = await as.teacher.post(`/children/${ids.classmate}/notes`, {
    clientId: randomUUID(),
    text: 'Private',
  });
  expect((await read(as.parent, other.body.id)).status).toBe(404);
});

test('a notice is seen only once a teacher has read it', async () => {
  const { as, write, read, dayOf } = await startThread();
  const pickup = { kind: 'pickup', date: '12.03.2025', person: 'Sevil', time: '17.30' };
  const { body: notice } = await write(as.parent, pickup);
  await read(as.coParent, notice.id);
  await read(as.admin, notice.id);
  expect((await dayOf(as.parent)).notices).toMatchObject([
    { person: 'Sevil', firstDate: TODAY, time: '17:30', fromParent: true, readAt: null },
  ]);
  await read(as.teacher, notice.id);
  expect((await dayOf(as.parent)).notices[0].readAt).not.toBeNull();
});

test('Monday’s pick-up notice, delivered on Tuesday, belongs to Monday', async () => {
  const { as, write, dayOf, setNow } = await startThread();
  setNow('2025-03-11T05:00:00Z');
  const late = await write(as.parent, { kind: 'pickup', date: '2025-03-10', person: 'Rauf' });
  expect(late.status).toBe(200);
  expect((await dayOf(as.teacher)).notices).toEqual([]);
  expect((await dayOf(as.teacher, '2025-03-10')).notices).toMatchObject([{ person: 'Rauf' }]);
});

test('an away notice shows on its days and ahead of them, and records no attendance', async () => {
  const { as, write, dayOf } = await startThread();
  const away = { kind: 'away', firstDate: '2025-03-14', lastDate: '2025-03-17', reason: 'holiday' };
  await write(as.parent, away);
  const counts = [];
  for (const day of [12, 13, 14, 17, 18]) {
    counts.push((await dayOf(as.parent, `2025-03-${day}`)).notices.length);
  }
  expect(counts).toEqual([1, 0, 1, 1, 0]);
  expect((await dayOf(as.parent, '2025-03-14')).attendance).toBeNull();

  for (const lastDate of ['2025-03-13', '2026-03-14']) {
    const { status, body } = await write(as.parent, { ...away, lastDate });
    expect([status, Object.keys(body.fields)]).toEqual([400, ['lastDate']]);
  }
  expect((await write(as.teacher, away)).status).toBe(403);
});
