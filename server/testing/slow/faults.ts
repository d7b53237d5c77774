import fc from 'fast-check';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { emptyData, httpClient, photoForm, start } from '../cli';
import { startServer } from '../server';

async function everyId(client, path) {
  const ids = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await client.get(cursor ? `${path}?cursor=${cursor}` : path);
    ids.push(...body.items.map(({ id }) => id));
    cursor = body.nextCursor;
  }
  return ids;
}

test('50 hard kills during writes and uploads lose nothing acknowledged', async () => {
  const env = await emptyData();
  let server = await start(['demo'], env);
  const { token } = await server.signIn('teacher');
  const childId = (await server.signIn('parent2')).me.children[0].id;
  const teacher = () => httpClient(server.url, token);
  const albumId = (await teacher().post('/albums', { title: 'Kills', childId })).body.id;
  const notesPath = `/children/${childId}/notes`;
  const [notes, photos] = [[], []];

  async function writeUntilKilled(acknowledged, write) {
    for (;;) {
      const reply = await write().catch(() => null);
      if (!reply) return;
      expect(reply.status).toBe(200);
      acknowledged.push(reply.body);
    }
  }

  for (const lifeMs of fc.sample(fc.integer({ min: 100, max: 700 }), { seed: 50, numRuns: 50 })) {
    const writers = [
      writeUntilKilled(notes, () =>
        teacher().post(notesPath, { clientId: randomUUID(), text: 'Kept' }),
      ),
      writeUntilKilled(photos, async () =>
        teacher().post('/media', await photoForm(albumId, childId)),
      ),
    ];
    await setTimeout(lifeMs);
    await server.stop('SIGKILL');
    await Promise.all(writers);
    server = await start(['demo'], env);
  }

  console.log(`Acknowledged: ${notes.length} notes and ${photos.length} photos`);
  expect(Math.min(notes.length, photos.length)).toBeGreaterThan(0);
  const stored = new Set([
    ...(await everyId(teacher(), notesPath)),
    ...(await everyId(teacher(), `/albums/${albumId}/items`)),
  ]);
  expect([...notes, ...photos].filter(({ id }) => !stored.has(id))).toEqual([]);
  for (const { publicId } of photos)
    expect((await teacher().get(`/files/${publicId}`)).status).toBe(200);
}, 600_000);

test('a full database refuses clearly, keeps reading, and recovers', async () => {
  const { as, ids, db } = await startServer();
  const path = `/children/${ids.child}/notes`;
  const write = () => as.parent.post(path, { clientId: randomUUID(), text: 'x'.repeat(1000) });
  // SQLite raises the same error at its page limit as on a full disk.
  await sql`pragma max_page_count = 1`.execute(db);
  let [saved, reply] = [0, await write()];
  for (; reply.status === 200 && saved < 40; saved++) reply = await write();
  expect(reply).toMatchObject({ status: 507, body: { code: 'disk_full' } });
  expect(await everyId(as.parent, path)).toHaveLength(saved);

  await sql`pragma max_page_count = 1000000`.execute(db);
  expect((await write()).status).toBe(200);
});
