import { randomUUID } from 'node:crypto';
import { startServer, TODAY } from './server';

export const inBaku = (time, date = TODAY) => new Date(`${date}T${time}+04:00`).toISOString();

/** A test server with the words of a teacher's day, all about `ids.child` unless told otherwise. */
export async function startClassroom(options?) {
  const server = await startServer(options);
  const { as, ids, db } = server;
  const line = async (date = 'today', childId = ids.child) =>
    (await as.admin.get(`/children/${childId}/records/${date}`)).body;
  return {
    ...server,
    line,
    at: (time, date?) => server.setNow(inBaku(time, date)),
    put: (body, date = 'today', by = as.teacher) =>
      by.put(`/children/${ids.child}/attendance/${date}`, body),
    /** Taps on what the roster shows now, or on `seen`. */
    async tap(tap, { by = as.teacher, date = TODAY, seen, ...more } = {}) {
      const revision = seen === undefined ? ((await line()).attendance?.revision ?? null) : seen;
      const children = [{ childId: ids.child, seen: revision }];
      return by.post('/attendance-taps', { tap, date, children, ...more });
    },
    record: (entries, by = as.teacher, clientId = randomUUID()) =>
      by.post('/care-entries', {
        clientId,
        entries: [entries]
          .flat()
          .map((entry) => ({ childId: ids.child, at: inBaku('12:15'), ...entry })),
      }),
    /** The parent's Inbox, oldest first. */
    alerts: () =>
      db
        .selectFrom('notifications')
        .selectAll()
        .where('userId', '=', ids.parent)
        .orderBy('id')
        .execute(),
  };
}
