import type { Note } from '@kp/contract/api/notes';
import { fullName } from '@kp/contract/rules/names';
import { noteColumnsOf, type NoteDraft } from '@kp/contract/rules/notes';
import type { Actor } from '../../access/actor';
import { lockKeys } from '../../db/helpers';
import { newId } from '../../db/values';
import type { Change } from '../../live/change';
import { found, Problem } from '../../platform/errors';
import { alertOf } from './alert';

const lockThread = ({ db }: Change, childId: string) => lockKeys(db, [`notes ${childId}`]);

const announce = (change: Change, childId: string) =>
  change.emitToWatchers([{ type: 'day.changed', childId, date: change.clock.today() }]);

/** Later than every note before it, so that "read up to" never covers one that came afterwards. */
async function nextInstant({ db, clock }: Change, childId: string) {
  const { last } = await db
    .selectFrom('notes')
    .select(({ fn }) => fn.max<string | null>('createdAt').as('last'))
    .where('childId', '=', childId)
    .executeTakeFirstOrThrow();
  return new Date(Math.max(clock.ms(), last ? Date.parse(last) + 1 : 0)).toISOString();
}

export async function writeNote(
  change: Change,
  actor: Actor,
  childId: string,
  draft: NoteDraft & { clientId: string },
): Promise<Note> {
  const fromParent = actor.role === 'parent';
  const content = noteColumnsOf(draft);
  if (content.kind !== 'text' && !fromParent) throw new Problem('forbidden');
  await lockThread(change, childId);
  const row = {
    ...content,
    id: newId(),
    childId,
    authorId: actor.id,
    clientId: draft.clientId,
    fromParent,
    createdAt: await nextInstant(change, childId),
    readAt: null,
  };
  await change.db.insertInto('notes').values(row).execute();

  const note = { ...row, authorName: actor.displayName };
  const child = await change.db
    .selectFrom('children')
    .select(['firstName', 'lastName'])
    .where('id', '=', childId)
    .executeTakeFirstOrThrow();
  const alert = alertOf(note, fromParent ? fullName(child) : child.firstName);
  await change.notifyAll(fromParent ? 'teacher' : 'parent', [alert]);
  await announce(change, childId);
  return note;
}

export async function markRead(change: Change, actor: Actor, childId: string, noteId: string) {
  const { db, clock } = change;
  await lockThread(change, childId);
  const { createdAt: upTo } = found(
    await db
      .selectFrom('notes')
      .select('createdAt')
      .where('id', '=', noteId)
      .where('childId', '=', childId)
      .executeTakeFirst(),
  );
  // An administrator's look must not tell the family that the teacher knows.
  if (actor.role === 'admin') return;

  await db
    .insertInto('noteReads')
    .values({ userId: actor.id, childId, upTo })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'childId'])
        .doUpdateSet({ upTo })
        .where('noteReads.upTo', '<', upTo),
    )
    .execute();
  const theirs = db
    .selectFrom('notes')
    .select('notes.id')
    .where('notes.childId', '=', childId)
    .where('fromParent', '=', actor.role !== 'parent');
  const alerts = await db
    .updateTable('notifications')
    .set({ readAt: clock.now() })
    .where('userId', '=', actor.id)
    .where('childId', '=', childId)
    .where('kind', '=', 'note')
    .where('readAt', 'is', null)
    .where(({ not, exists }) => not(exists(theirs.where('notes.createdAt', '>', upTo))))
    .executeTakeFirstOrThrow();
  if (alerts.numUpdatedRows > 0) change.emit([actor.id], { type: 'inbox.changed' });
  const notes = await db
    .updateTable('notes')
    .set({ readAt: clock.now() })
    .where('childId', '=', childId)
    .where('readAt', 'is', null)
    .where('fromParent', '=', actor.role !== 'parent')
    .where('createdAt', '<=', upTo)
    .executeTakeFirstOrThrow();
  if (notes.numUpdatedRows > 0) await announce(change, childId);
}
