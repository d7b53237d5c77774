import type { Actor } from '../access/actor';
import { lockKeys } from '../db/helpers';
import { newId } from '../db/values';
import { Problem } from '../platform/errors';
import { transact, type Change } from './change';
import type { Context } from './context';

export type Command = {
  actor: Actor;
  action: string;
  /** The same author sending this id again gets the first result. */
  clientId?: string;
  targetId?: string;
  /** What the audit row keeps. */
  detail: object;
};

const idOf = (result: unknown): string | undefined => Object(result).id;

/** A user's write: the work, its audit row and its memory of `clientId`, in one transaction. */
export const commit = <Result>(
  context: Context,
  { actor, action, clientId, targetId, detail }: Command,
  work: (change: Change) => Promise<Result>,
) =>
  transact(context, async (change) => {
    const { db, clock } = change;
    if (clientId) {
      await lockKeys(db, [`request ${actor.id} ${clientId}`]);
      const first = await db
        .selectFrom('requests')
        .select(['action', 'result'])
        .where('authorId', '=', actor.id)
        .where('clientId', '=', clientId)
        .executeTakeFirst();
      if (first && first.action !== action) throw new Problem('client_id_reused');
      if (first) return (first.result as { value: Result }).value;
    }

    const value = await work(change);

    if (clientId) {
      const request = { authorId: actor.id, clientId, action, result: { value } };
      await db.insertInto('requests').values(request).execute();
    }
    if (actor.role !== 'parent') {
      const row = { id: newId(), at: clock.now(), actorId: actor.id, action, detail };
      await db
        .insertInto('audit')
        .values({ ...row, targetId: targetId ?? idOf(value) ?? null })
        .execute();
    }
    return value;
  });
