import { randomUUID } from 'node:crypto';
import { STAFF_OF_CHILD } from '../accessTable';
import { NOW } from '../server';

const mood = { type: 'mood', at: NOW, detail: { mood: 'calm' }, note: 'Drew a house' };
const batchOf = (ids) => ({ clientId: randomUUID(), entries: [{ ...mood, childId: ids.child }] });

const ofEntry = (body?) => ({
  allowed: STAFF_OF_CHILD,
  async request({ as, ids }) {
    const made = await as.teacher.post('/care-entries', batchOf(ids));
    return { path: `/care-entries/${made.body.id}`, body };
  },
});

async function timerOf({ as, ids }) {
  await as.teacher.post('/naps', { childIds: [ids.child] });
  return (await as.teacher.get(`/children/${ids.child}/records/today`)).body.nap.id;
}

export default {
  'POST /care-entries': { allowed: STAFF_OF_CHILD, request: ({ ids }) => ({ body: batchOf(ids) }) },
  'PUT /care-entries/:id': {
    allowed: STAFF_OF_CHILD,
    async request(server) {
      await server.db.deleteFrom('careEntries').execute();
      const nap = { type: 'sleep', at: NOW, detail: { start: '13:00', end: '14:30' } };
      return ofEntry(nap).request(server);
    },
  },
  'DELETE /care-entries/:id': ofEntry(),
  'POST /naps': {
    allowed: STAFF_OF_CHILD,
    request: ({ ids }) => ({ body: { childIds: [ids.child], start: '13:00' } }),
  },
  'POST /naps/wake': {
    allowed: STAFF_OF_CHILD,
    request: async (server) => ({
      body: { naps: [{ id: await timerOf(server), childId: server.ids.child }] },
    }),
  },
  'DELETE /naps/:id': {
    allowed: STAFF_OF_CHILD,
    request: async (server) => ({ path: `/naps/${await timerOf(server)}` }),
  },
};
