import { STAFF } from '../../access/actor';
import { onCareEntry, onNap } from '../../access/care';
import { onChild } from '../../access/rules';
import { found } from '../../platform/errors';
import { endpoint, type Endpoint } from '../endpoint';
import { childIdsOf, holdChildren } from './dayWrites';
import { correctEntry, removeEntry, saveEntries } from './entries';
import { dropNaps, startNaps, wakeNaps } from './naps';
import { napsOf } from './reads';

export const careEndpoints: Endpoint[] = [
  endpoint(
    'POST /care-entries',
    onChild(STAFF, ({ body }) => childIdsOf(body.entries)),
    ({ body, actor, commit }) =>
      commit(async (change) => {
        const items = await saveEntries(change, actor, body.entries);
        return { id: found(items[0]).id, items };
      }),
  ),

  endpoint(
    'PUT /care-entries/:id',
    onCareEntry(STAFF, ({ params }) => params.id),
    ({ params, body, actor, commit }) =>
      commit((change) =>
        correctEntry(change, actor, params.id, (childId) => ({ ...body, childId })),
      ),
  ),

  endpoint(
    'DELETE /care-entries/:id',
    onCareEntry(STAFF, ({ params }) => params.id),
    ({ params, actor, commit }) => commit((change) => removeEntry(change, actor, params.id)),
  ),

  endpoint(
    'POST /naps',
    onChild(STAFF, ({ body }) => body.childIds),
    ({ body, actor, commit }) =>
      commit((change) => startNaps(change, actor, body.childIds, body.start)),
  ),

  endpoint(
    'POST /naps/wake',
    onChild(STAFF, ({ body }) => childIdsOf(body.naps)),
    ({ body, actor, commit }) =>
      commit(async (change) => {
        await holdChildren(change.db, childIdsOf(body.naps));
        const running = await napsOf(change.db, childIdsOf(body.naps));
        const meant = running.filter((nap) => body.naps.some(({ id }) => id === nap.id));
        return wakeNaps(change, actor, meant, change.clock.local());
      }),
  ),

  endpoint(
    'DELETE /naps/:id',
    onNap(STAFF, ({ params }) => params.id),
    ({ params, commit }) =>
      commit(async (change) => {
        const timer = change.db.selectFrom('runningNaps').selectAll().where('id', '=', params.id);
        await dropNaps(change, await timer.execute());
        return {};
      }),
  ),
];
