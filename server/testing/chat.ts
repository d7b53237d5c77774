import { randomUUID } from 'node:crypto';

/** `parent`'s conversation about `child`: with `teacher`, or with the administration. */
export async function startChat({ as, ids }, { office = false } = {}) {
  const body = { childId: ids.child, teacherId: office ? null : ids.teacher };
  const { id } = (await as.parent.post('/conversations', body)).body;
  const path = `/conversations/${id}`;
  const say = (client, text, clientId = randomUUID()) =>
    client.post(`${path}/messages`, { clientId, text });
  return { id, path, say };
}

export const announce = (client, scope, targetId, more = {}) =>
  client.post('/announcements', {
    scope,
    targetId,
    title: { az: 'Elan' },
    body: { az: 'Mətn' },
    ...more,
  });

export const inboxOf = async (client) => (await client.get('/notifications')).body;
