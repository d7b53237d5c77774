import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { filesOnDisk, photo, upload } from '../../testing/files';
import { startServer, TODAY } from '../../testing/server';

async function start() {
  const server = await startServer();
  const { as, ids } = server;
  const album = (await as.teacher.post('/albums', { title: 'Novruz', groupId: ids.group })).body;
  const send = async (fields, client = as.teacher) =>
    upload(client, '/media', fields, await photo());
  const add = async (...childIds) => (await send({ albumId: album.id, childIds })).body;
  const list = async (client, path) => (await client.get(path)).body.items;
  const statusOfFile = async (client, { publicId }) =>
    (await client.get(`/files/${publicId}`)).status;
  return { ...server, album, send, add, list, statusOfFile, items: `/albums/${album.id}/items` };
}

const idsOf = (records) => records.map(({ id }) => id);

test('9: three photos tagged to a child show to their parent and not to another', async () => {
  const { as, ids, album, add, list, items } = await start();
  for (let count = 0; count < 3; count++) await add(ids.child);
  expect(await list(as.parent, `/children/${ids.child}/albums`)).toMatchObject([
    { id: album.id, title: 'Novruz', itemCount: 3 },
  ]);
  expect(await list(as.classmateParent, `/children/${ids.classmate}/albums`)).toEqual([]);
  expect((await as.classmateParent.get(items)).status).toBe(404);
});

test('a parent gets only their child’s items: in lists, counts, covers, tags and bytes', async () => {
  const { as, ids, add, list, items, statusOfFile, setNow } = await start();
  const together = await add(ids.child, ids.classmate);
  setNow('2025-03-12T11:30:00Z');
  const [other, untagged] = [await add(ids.classmate), await add()];

  expect(await list(as.parent, items)).toEqual([{ ...together, childIds: [ids.child] }]);
  expect(await list(as.parent, `/children/${ids.child}/albums`)).toMatchObject([
    { itemCount: 1, cover: { publicId: together.publicId }, updatedAt: together.createdAt },
  ]);
  expect((await as.parent.get(`${items}?childId=${ids.classmate}`)).status).toBe(404);
  const opened = (client) =>
    Promise.all([together, other, untagged].map((item) => statusOfFile(client, item)));
  expect(await opened(as.parent)).toEqual([200, 404, 404]);
  expect(await opened(as.coTeacher)).toEqual([200, 200, 200]);
  expect(await list(as.teacher, `/groups/${ids.group}/albums`)).toMatchObject([
    { itemCount: 3, cover: { publicId: untagged.publicId } },
  ]);
});

test('a parent of two sees each child’s items under that child', async () => {
  const { as, ids, db, add, list, items } = await start();
  const link = {
    parentId: ids.parent,
    childId: ids.classmate,
    relation: 'mother',
    createdAt: TODAY,
  };
  await db.insertInto('parentLinks').values(link).execute();
  const [first, second] = [await add(ids.child), await add(ids.classmate)];
  expect(idsOf(await list(as.parent, items))).toEqual([second.id, first.id]);
  expect(idsOf(await list(as.parent, `${items}?childId=${ids.child}`))).toEqual([first.id]);
  expect(await list(as.parent, `/children/${ids.child}/albums`)).toMatchObject([{ itemCount: 1 }]);
});

test('a child’s own album tags that child, whatever is sent', async () => {
  const { as, ids, send, list } = await start();
  const own = (await as.teacher.post('/albums', { title: 'Aylin', childId: ids.child })).body;
  const { body: item } = await send({ albumId: own.id, childIds: [] });
  expect(item.childIds).toEqual([ids.child]);
  expect((await as.teacher.patch(`/media/${item.id}`, { childIds: [] })).body.childIds).toEqual([
    ids.child,
  ]);
  expect(idsOf(await list(as.teacher, `/groups/${ids.group}/albums`))).toContain(own.id);
});

test('uploads go to one album a day, by the institution’s date', async () => {
  const { as, ids, send, setNow } = await start();
  const [first, second] = await Promise.all(
    [as.teacher, as.coTeacher].map((client) => send({ groupId: ids.group }, client)),
  );
  expect(second.body.albumId).toBe(first.body.albumId);
  setNow('2025-03-12T20:30:00Z');
  const { body: late } = await send({ groupId: ids.group });
  expect((await as.teacher.get(`/albums/${late.albumId}`)).body).toMatchObject({
    title: '',
    date: '2025-03-13',
  });
});

test('a retry with the same clientId adds nothing', async () => {
  const { ids, album, send, context } = await start();
  const fields = { albumId: album.id, childIds: [ids.child], clientId: randomUUID() };
  expect((await send(fields)).body).toEqual((await send(fields)).body);
  expect(await filesOnDisk(context)).toHaveLength(3);
});

test('a wrong form is refused by name and leaves nothing behind', async () => {
  const { as, ids, album, send, context } = await start();
  const codeOf = async (fields) => (await send(fields)).body.code;
  expect(await codeOf({})).toBe('required');
  expect(await codeOf({ albumId: album.id, childIds: 'Aylin' })).toBe('tags_invalid');
  expect(await codeOf({ albumId: album.id, childIds: [ids.child, ids.farChild] })).toBe(
    'not_found',
  );
  expect(await codeOf({ groupId: ids.otherGroup })).toBe('not_found');
  expect(await filesOnDisk(context)).toEqual([]);
  const both = { title: 'Both', groupId: ids.group, childId: ids.child };
  expect((await as.teacher.post('/albums', both)).body.code).toBe('album_owner_invalid');
});

test('a batch is one alert and live on the day, for the tagged child’s family only', async () => {
  const { as, ids, album, add, list, connect } = await start();
  const [family, other] = [await connect(as.parent), await connect(as.classmateParent)];
  await add(ids.child);
  await add(ids.child, ids.child);
  const frames = await family.settled();
  expect(frames).toContainEqual({ type: 'day.changed', childId: ids.child, date: TODAY });
  expect(family.ofType('notification.new')).toHaveLength(1);
  expect(await other.settled()).toEqual([]);
  expect(await list(as.parent, '/notifications')).toMatchObject([
    { kind: 'media', targetRef: `album:${album.id}`, title: { ru: 'Aylin: новые фото' } },
  ]);
});

test('changing tags moves the item, its file and its alert to the other family at once', async () => {
  const { as, ids, add, list, statusOfFile } = await start();
  const item = await add(ids.child);
  await as.coTeacher.patch(`/media/${item.id}`, { childIds: [ids.classmate] });
  expect(await statusOfFile(as.parent, item)).toBe(404);
  expect(await list(as.parent, '/notifications')).toEqual([]);
  expect(await statusOfFile(as.classmateParent, item)).toBe(200);
  expect(await list(as.classmateParent, '/notifications')).toHaveLength(1);
});

test('a child who moves takes their photos to the new teacher, and the family keeps them', async () => {
  const { as, ids, db, add, list, items, statusOfFile } = await start();
  const [alone, together] = [await add(ids.child), await add(ids.child, ids.classmate)];
  await db
    .updateTable('enrolments')
    .set({ groupId: ids.otherGroup })
    .where('childId', '=', ids.child)
    .execute();

  expect(await list(as.teacher, items)).toEqual([{ ...together, childIds: [ids.classmate] }]);
  expect(await statusOfFile(as.teacher, alone)).toBe(404);
  expect(await statusOfFile(as.otherTeacher, alone)).toBe(200);
  expect((await as.otherTeacher.delete(`/media/${alone.id}`)).status).toBe(404);
  await as.teacher.patch(`/media/${together.id}`, { childIds: [] });
  expect(await list(as.parent, items)).toHaveLength(2);
});

test('a branch’s administrator loses the photos of a child who left for another branch', async () => {
  const { as, ids, db, add, list, items, statusOfFile } = await start();
  const photos = [await add(ids.child), await add(ids.child, ids.classmate), await add()];
  const opened = (client) => Promise.all(photos.map((item) => statusOfFile(client, item)));
  expect(await opened(as.branchAdmin)).toEqual([200, 200, 200]);
  await db
    .updateTable('children')
    .set({ branchId: ids.otherBranch })
    .where('id', '=', ids.child)
    .execute();

  expect(await opened(as.branchAdmin)).toEqual([404, 200, 200]);
  expect(await opened(as.otherAdmin)).toEqual([200, 200, 404]);
  expect(await opened(as.admin)).toEqual([200, 200, 200]);
  expect(idsOf(await list(as.branchAdmin, items)).sort()).toEqual(idsOf(photos.slice(1)).sort());
  expect((await as.branchAdmin.delete(`/media/${photos[0].id}`)).status).toBe(404);
  expect((await as.admin.delete(`/media/${photos[0].id}`)).status).toBe(200);
});

test('deleting removes the bytes, and only an empty album can go', async () => {
  const { as, ids, album, add, context, statusOfFile } = await start();
  const item = await add(ids.child);
  expect((await as.teacher.patch(`/albums/${album.id}`, { title: ' Bahar ' })).body.title).toBe(
    'Bahar',
  );
  expect((await as.teacher.delete(`/albums/${album.id}`)).body.code).toBe('album_not_empty');
  await as.teacher.delete(`/media/${item.id}`);
  expect(await statusOfFile(as.teacher, item)).toBe(404);
  expect(await filesOnDisk(context)).toEqual([]);
  expect((await as.teacher.delete(`/albums/${album.id}`)).status).toBe(200);
});

test('long lists come in pages without gaps or repeats', async () => {
  const { as, ids, send, add, items } = await start();
  const readAll = async (client, path, cursor = '') => {
    const { body } = await client.get(`${path}?cursor=${cursor}`);
    return [
      idsOf(body.items),
      ...(body.nextCursor ? await readAll(client, path, body.nextCursor) : []),
    ];
  };
  const added = [];
  for (let count = 0; count < 61; count++) added.unshift((await add(ids.child)).id);
  expect(await readAll(as.parent, items)).toEqual([added.slice(0, 60), added.slice(60)]);

  for (let count = 0; count < 24; count++) {
    const { body } = await as.teacher.post('/albums', { title: `${count}`, childId: ids.child });
    await send({ albumId: body.id });
  }
  for (const path of [`/children/${ids.child}/albums`, `/groups/${ids.group}/albums`]) {
    const pages = await readAll(as.teacher, path);
    expect([pages.length, new Set(pages.flat()).size]).toEqual([2, 25]);
  }
});
