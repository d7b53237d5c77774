import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startServer } from '../../testing/server';

test('an album sent twice with one clientId is created once', async () => {
  const { as, ids } = await startServer();
  const album = { clientId: randomUUID(), title: 'Novruz', groupId: ids.group };
  const first = await as.teacher.post('/albums', album);
  expect(first.status).toBe(200);
  expect((await as.teacher.post('/albums', album)).body).toEqual(first.body);
  expect((await as.teacher.get(`/groups/${ids.group}/albums`)).body.items).toHaveLength(1);
});
