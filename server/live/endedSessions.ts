import { setImmediate } from 'node:timers/promises';
import { chunksOf } from '../db/values';
import type { Context } from './context';

/** Closes sockets whose sign-in ended where the bus could not tell: by a command, or by age. */
export async function closeEndedSessions({ db, sockets }: Context) {
  for (const open of chunksOf(sockets.sessions())) {
    const rows = await db
      .selectFrom('tokens')
      .select('sessionId')
      .distinct()
      .where(
        'sessionId',
        'in',
        open.map(({ sessionId }) => sessionId),
      )
      .execute();
    const alive = new Set(rows.map(({ sessionId }) => sessionId));
    for (const { userId, sessionId } of open) {
      if (!alive.has(sessionId)) sockets.deliver({ signOut: userId, sessionId });
    }
    await setImmediate();
  }
}
