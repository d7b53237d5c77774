import { homeworkRoutes } from '@kp/contract/api/homework';
import { DONE_STATES, MOST_ATTACHMENTS, undoneState } from '@kp/contract/rules/homework';
import { EVERYONE, STAFF } from '../../access/actor';
import { onHomework, onOwnGroupsHomework } from '../../access/homework';
import { onChild, onGroup } from '../../access/rules';
import { enrolledOn } from '../../access/visibility';
import { insertMany, lockKeys } from '../../db/helpers';
import { newId } from '../../db/values';
import type { Change } from '../../live/change';
import { found, Problem } from '../../platform/errors';
import { endpoint, type Endpoint } from '../endpoint';
import { eraseFiles, withUpload } from '../files/store';
import { attachmentsOf, readChildHomework, readGroupHomework, readHomework } from './queries';

const byId = ({ params }: { params: { id: string } }) => params.id;

/** Holds the task against other writes, and tells those who see its children once this commits. */
async function touch(
  { db, clock, emitToWatchers }: Change,
  homeworkId: string,
  onlyChildId?: string,
) {
  await lockKeys(db, [`homework ${homeworkId}`]);
  const statuses = await db
    .selectFrom('homeworkStatuses')
    .selectAll()
    .where('homeworkId', '=', homeworkId)
    .$if(Boolean(onlyChildId), (query) => query.where('childId', '=', `${onlyChildId}`))
    .execute();
  await emitToWatchers(
    statuses.flatMap(({ childId, assignedAt }) =>
      [...new Set([clock.today(), clock.local(assignedAt).date])].map((date) => ({
        type: 'day.changed' as const,
        childId,
        date,
      })),
    ),
  );
  return statuses;
}

async function detach({ db }: Change, publicIds: string[]) {
  if (publicIds.length === 0) return publicIds;
  await db.deleteFrom('homeworkFiles').where('publicId', 'in', publicIds).execute();
  await db.deleteFrom('files').where('publicId', 'in', publicIds).execute();
  return publicIds;
}

export const homeworkEndpoints: Endpoint[] = [
  endpoint(
    'POST /homework',
    onGroup(STAFF, ({ body }) => body.groupId),
    ({ actor, body, commit }) =>
      commit(async (change) => {
        const { db, clock } = change;
        const { groupId, title, dueDate } = body;
        const [id, now] = [newId(), clock.now()];
        await db
          .insertInto('homework')
          .values({
            id,
            groupId,
            title,
            body: body.body,
            dueDate,
            authorId: actor.id,
            createdAt: now,
          })
          .execute();
        const children = await db
          .selectFrom('enrolments')
          .select('childId')
          .distinct()
          .where('groupId', '=', groupId)
          .where(enrolledOn(actor.today))
          .execute();
        const status = {
          homeworkId: id,
          state: undoneState(dueDate, actor.today),
          dueDate,
          assignedAt: now,
          updatedAt: now,
        };
        await insertMany(
          db,
          'homeworkStatuses',
          children.map((child) => ({ ...child, ...status })),
        );
        await touch(change, id);
        return readHomework(db, actor, id);
      }),
  ),

  endpoint('GET /homework/:id', onHomework(EVERYONE, byId), ({ db, actor, params }) =>
    readHomework(db, actor, params.id),
  ),

  endpoint(
    'PATCH /homework/:id',
    onOwnGroupsHomework(STAFF, byId),
    ({ actor, params, body, commit }) =>
      commit(async (change) => {
        const { db, clock } = change;
        await touch(change, params.id);
        await db
          .updateTable('homework')
          .set({ ...body, editedAt: clock.now() })
          .where('id', '=', params.id)
          .execute();
        if (body.dueDate) {
          const statuses = db.updateTable('homeworkStatuses').where('homeworkId', '=', params.id);
          await statuses.set({ dueDate: body.dueDate }).execute();
          await statuses
            .set({ state: undoneState(body.dueDate, actor.today) })
            .where('state', 'not in', DONE_STATES)
            .execute();
        }
        return readHomework(db, actor, params.id);
      }),
  ),

  endpoint('DELETE /homework/:id', onOwnGroupsHomework(STAFF, byId), async (call) => {
    const { id } = call.params;
    const publicIds = await call.commit(async (change) => {
      const statuses = await touch(change, id);
      if (statuses.some(({ state }) => DONE_STATES.includes(state)))
        throw new Problem('homework_has_history');
      const attachments = await attachmentsOf(change.db, id);
      await change.db.deleteFrom('homework').where('id', '=', id).execute();
      return detach(
        change,
        attachments.map(({ publicId }) => publicId),
      );
    });
    await eraseFiles(call, publicIds);
    return {};
  }),

  endpoint('POST /homework/:id/files', onOwnGroupsHomework(STAFF, byId), (call) => {
    const { form } = homeworkRoutes['POST /homework/:id/files'];
    return withUpload(call, { owner: 'homework', types: ['photo', 'pdf'], form }, (file) =>
      call.commit(async (change) => {
        const homeworkId = call.params.id;
        await touch(change, homeworkId);
        if ((await attachmentsOf(change.db, homeworkId)).length >= MOST_ATTACHMENTS) {
          throw new Problem('too_many_attachments', { values: { limit: MOST_ATTACHMENTS } });
        }
        await change.db.insertInto('files').values(file).execute();
        await change.db
          .insertInto('homeworkFiles')
          .values({ homeworkId, publicId: file.publicId })
          .execute();
        return file;
      }),
    );
  }),

  endpoint(
    'DELETE /homework/:id/files/:publicId',
    onOwnGroupsHomework(STAFF, byId),
    async (call) => {
      const { id, publicId } = call.params;
      const publicIds = await call.commit(async (change) => {
        await touch(change, id);
        found((await attachmentsOf(change.db, id)).find((file) => file.publicId === publicId));
        return detach(change, [publicId]);
      });
      await eraseFiles(call, publicIds);
      return {};
    },
  ),

  endpoint('GET /groups/:id/homework', onGroup(STAFF, byId), ({ db, params, query }) =>
    readGroupHomework(db, params.id, query.cursor),
  ),

  endpoint('GET /children/:id/homework', onChild(EVERYONE, byId), ({ db, actor, params, query }) =>
    readChildHomework(db, actor, params.id, query),
  ),

  endpoint(
    'PUT /children/:id/homework/:homeworkId',
    onChild(EVERYONE, byId),
    ({ actor, params, body, commit }) =>
      commit(async (change) => {
        const before = found((await touch(change, params.homeworkId, params.id))[0]);
        if (actor.role === 'parent') {
          if (body.state === 'confirmed') throw new Problem('forbidden');
          if (before.state === 'confirmed') throw new Problem('homework_confirmed');
        }
        const state =
          body.state === 'assigned' ? undoneState(before.dueDate, actor.today) : body.state;
        await change.db
          .updateTable('homeworkStatuses')
          .set({ state, updatedAt: change.clock.now() })
          .where('homeworkId', '=', params.homeworkId)
          .where('childId', '=', params.id)
          .execute();
        return { state };
      }),
  ),
];
