import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { inboxOf, startChat } from '../../testing/chat';
import { filesOnDisk, pdf, photo, upload } from '../../testing/files';
import { startServer } from '../../testing/server';

const textsOf = ({ body }) => body.items.map(({ text }) => text);
const unreadOf = async (client) => (await client.get('/conversations/unread')).body.unreadCount;

test('either side starts the same conversation, which is listed once it has a message', async () => {
  const server = await startServer();
  const { as, ids } = server;
  const chat = await startChat(server);
  const again = await as.teacher.post('/conversations', {
    childId: ids.child,
    parentId: ids.parent,
  });
  expect(again.body).toMatchObject({
    id: chat.id,
    memberIds: [ids.parent, ids.teacher],
    open: true,
  });
  expect((await as.teacher.get('/conversations')).body.items).toEqual([]);

  await chat.say(as.parent, '  Salam ');
  expect((await as.teacher.get('/conversations')).body.items).toMatchObject([
    { parentName: 'parent', childFirstName: 'Aylin', unreadCount: 1, last: { text: 'Salam' } },
  ]);
  expect(await unreadOf(as.parent)).toBe(0);
});

test('contacts are the people around a child, and nobody else can be written to', async () => {
  const { as, ids } = await startServer();
  const contacts = async (client, field, search = '') =>
    (await client.get(`/conversations/contacts?search=${search}`)).body.items.map(
      (one) => one[field],
    );
  expect(await contacts(as.parent, 'teacherName')).toEqual(['coTeacher', 'teacher', null]);
  expect(await contacts(as.teacher, 'parentName')).toEqual([
    'parent',
    'coParent',
    'classmateParent',
  ]);
  expect(await contacts(as.otherAdmin, 'parentName')).toEqual(['farParent']);
  expect(await contacts(as.admin, 'childFirstName', 'eliyeva')).toEqual(['Aylin', 'Aylin']);

  for (const [client, body] of [
    [as.parent, { teacherId: ids.otherTeacher }],
    [as.parent, { teacherId: ids.coParent }],
    [as.parent, { teacherId: ids.admin }],
    [as.teacher, { parentId: ids.classmateParent }],
    [as.teacher, { parentId: ids.coTeacher }],
  ]) {
    expect((await client.post('/conversations', { childId: ids.child, ...body })).status).toBe(404);
  }
});

test('messages, typing and receipts reach the members and nobody else', async () => {
  const server = await startServer();
  const { as, connect } = server;
  const { id: conversationId, path } = await startChat(server);
  const [parent, teacher] = [await connect(as.parent), await connect(as.teacher)];
  const outsiders = ['coParent', 'coTeacher', 'admin', 'classmateParent'];
  const others = await Promise.all(outsiders.map((name) => connect(as[name])));

  const clientId = randomUUID();
  parent.send({ type: 'typing', conversationId });
  parent.send({ type: 'message.send', conversationId, clientId, text: 'Salam' });
  expect(await teacher.waitFor('typing')).toMatchObject({ conversationId, side: 'parent' });
  expect(await teacher.waitFor('message.new')).toMatchObject({ text: 'Salam', seq: 1 });
  expect(await parent.waitFor('message.new')).toMatchObject({ clientId });
  expect((await inboxOf(as.teacher)).items).toMatchObject([
    { kind: 'message', body: { az: 'Salam' }, readAt: null },
  ]);

  teacher.send({ type: 'read', conversationId, seq: 99 });
  expect(await parent.waitFor('read')).toMatchObject({ side: 'staff', seq: 1 });
  expect((await as.parent.get(path)).body.seenSeq).toBe(1);
  expect([await unreadOf(as.teacher), (await inboxOf(as.teacher)).unreadCount]).toEqual([0, 0]);

  for (const [index, outsider] of others.entries()) {
    outsider.send({ type: 'typing', conversationId });
    outsider.send({ type: 'read', conversationId });
    outsider.send({ type: 'message.send', conversationId, clientId: randomUUID(), text: 'Hey' });
    expect((await outsider.settled()).map(({ code }) => code)).toEqual(Array(3).fill('not_found'));
    expect((await as[outsiders[index]].get('/conversations')).body.items).toEqual([]);
  }
  expect((await parent.settled()).map(({ type }) => type)).toEqual(['message.new', 'read']);
});

test('the administration of the branch shares one side', async () => {
  const server = await startServer();
  const { as } = server;
  const chat = await startChat(server, { office: true });
  await chat.say(as.parent, 'Arayış lazımdır');
  const staff = [as.admin, as.branchAdmin, as.otherAdmin, as.teacher];
  expect(await Promise.all(staff.map(unreadOf))).toEqual([1, 1, 0, 0]);
  await as.branchAdmin.post(`${chat.path}/read`, {});
  expect([await unreadOf(as.admin), (await inboxOf(as.admin)).unreadCount]).toEqual([0, 0]);
});

test('a child who leaves takes the conversation from the teacher and closes it for the parent', async () => {
  const server = await startServer();
  const { as, ids, db, connect } = server;
  const chat = await startChat(server);
  const clientId = randomUUID();
  await chat.say(as.parent, 'Salam', clientId);
  const teacher = await connect(as.teacher);
  await db
    .updateTable('enrolments')
    .set({ groupId: ids.otherGroup })
    .where('childId', '=', ids.child)
    .execute();

  expect((await as.teacher.get(`${chat.path}/messages`)).status).toBe(404);
  expect(await inboxOf(as.teacher)).toMatchObject({ items: [], unreadCount: 0 });
  expect((await as.parent.get(chat.path)).body.open).toBe(false);
  expect((await chat.say(as.parent, 'Hello?')).body.code).toBe('conversation_closed');
  expect((await chat.say(as.parent, 'Salam', clientId)).body.seq).toBe(1);
  expect(await teacher.settled()).toEqual([]);
});

test('history comes in pages, and a catch-up gives only what is new', async () => {
  const server = await startServer();
  const { as, setNow } = server;
  const chat = await startChat(server);
  for (let number = 1; number <= 52; number++) await chat.say(as.teacher, `${number}`);
  const first = await as.parent.get(`${chat.path}/messages`);
  expect([textsOf(first).length, textsOf(first)[0]]).toEqual([50, '52']);
  const second = await as.parent.get(`${chat.path}/messages?cursor=${first.body.nextCursor}`);
  expect([textsOf(second), second.body.nextCursor]).toEqual([['2', '1'], null]);
  expect((await inboxOf(as.parent)).items).toHaveLength(1);

  setNow('2025-03-12T12:00:00Z');
  await chat.say(as.teacher, 'later');
  expect(textsOf(await as.parent.get(`${chat.path}/messages?since=2025-03-12T11:30:00Z`))).toEqual([
    'later',
  ]);
});

test('4,000 characters pass and more are refused; staff talk stays out of the audit', async () => {
  const server = await startServer();
  const { as, db, connect } = server;
  const chat = await startChat(server);
  const teacher = await connect(as.teacher);
  const frame = { type: 'message.send', conversationId: chat.id };
  teacher.send({ ...frame, clientId: randomUUID(), text: 'ə'.repeat(4000) });
  await teacher.waitFor('message.new');
  const clientId = randomUUID();
  teacher.send({ ...frame, clientId, text: 'ə'.repeat(4001) });
  expect(await teacher.settled()).toMatchObject([
    { type: 'message.new' },
    { type: 'error', clientId, fields: { text: 'Use at most 4000 characters.' } },
  ]);
  expect((await chat.say(as.teacher, ' \n ')).body.fields).toEqual({ text: 'Fill this in.' });
  expect(await db.selectFrom('audit').select(['action', 'detail']).execute()).toEqual([
    { action: 'message.send', detail: {} },
  ]);
});

test('a malformed or oversized frame harms no other connection', async () => {
  const server = await startServer();
  const { as, connect } = server;
  const chat = await startChat(server);
  const [parent, teacher, careless] = await Promise.all(
    [as.parent, as.teacher, as.parent].map(connect),
  );
  const junk = ['{', 'null', '[]', '{"type":"read"}', '{"type":"nothing"}', Buffer.from([0, 255])];
  for (const frame of junk) careless.socket.send(frame);
  expect((await careless.settled()).map(({ type }) => type)).toEqual(junk.map(() => 'error'));
  careless.socket.send('x'.repeat(1_000_000));
  expect(await careless.closed).toBe(1009);

  parent.send({
    type: 'message.send',
    conversationId: chat.id,
    clientId: randomUUID(),
    text: 'Still here',
  });
  expect((await teacher.waitFor('message.new')).text).toBe('Still here');
});

test('a picture is stored once and opens only for the members', async () => {
  const server = await startServer();
  const { as, ids, db, context } = server;
  const path = `${(await startChat(server)).path}/images`;
  const [form, bytes] = [{ clientId: randomUUID() }, await photo()];
  const { body: sent } = await upload(as.parent, path, form, bytes);
  const stored = await filesOnDisk(context);
  expect((await upload(as.parent, path, form, bytes)).body).toEqual(sent);
  expect(
    (await upload(as.parent, path, { clientId: randomUUID() }, pdf())).body.fields,
  ).toHaveProperty('file');
  expect(await filesOnDisk(context)).toEqual(stored);

  const statusFor = async (name) => (await as[name].get(`/files/${sent.imageId}`)).status;
  const callers = ['parent', 'teacher', 'coParent', 'coTeacher', 'admin', 'guest'];
  expect(await Promise.all(callers.map(statusFor))).toEqual([200, 200, 404, 404, 404, 401]);
  await db.deleteFrom('parentLinks').where('parentId', '=', ids.parent).execute();
  expect(await statusFor('parent')).toBe(404);
});
