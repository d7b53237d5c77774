import { ADMINS, EVERYONE, STAFF } from '../../access/actor';
import { invitesChild, onEvent, seesEvent } from '../../access/events';
import { allOf, anyOf, onBranch, onChild } from '../../access/rules';
import { matchesSearch } from '../../db/helpers';
import { endpoint } from '../endpoint';
import { readEvent, readEvents, selectEvents } from './queries';
import { addEvent, changeEvent, removeEvent } from './writes';

type WithId = { params: { id: string } };
type WithBranch = { body: { branchId: string } };

const adminOfEvent = onEvent<WithId>(ADMINS, ({ params }) => params.id);
const adminOfBranch = onBranch<WithBranch>(ADMINS, ({ body }) => body.branchId);

export const eventsEndpoints = [
  endpoint(
    'GET /children/:id/events',
    onChild(EVERYONE, ({ params }) => params.id),
    ({ db, clock, actor, params, query }) =>
      readEvents(
        db,
        selectEvents(db).where(invitesChild(params.id, actor.today)),
        clock.now(),
        query,
      ),
  ),

  endpoint('GET /events', anyOf(STAFF), ({ db, clock, actor, query }) => {
    const visible = selectEvents(db)
      .where(seesEvent(actor))
      .where(matchesSearch('events.search', query.search));
    const wanted = query.branchId ? visible.where('branchId', '=', query.branchId) : visible;
    return readEvents(db, wanted, clock.now(), query);
  }),

  endpoint(
    'GET /events/:id',
    onEvent(EVERYONE, ({ params }) => params.id),
    ({ db, params }) => readEvent(db, params.id),
  ),

  endpoint('POST /events', adminOfBranch, ({ commit, body }) =>
    commit((change) => addEvent(change, body)),
  ),

  endpoint(
    'PUT /events/:id',
    allOf<WithId & WithBranch>(adminOfEvent, adminOfBranch),
    ({ commit, params, body }) => commit((change) => changeEvent(change, params.id, body)),
  ),

  endpoint('DELETE /events/:id', adminOfEvent, ({ commit, params }) =>
    commit((change) => removeEvent(change, params.id)),
  ),
];
