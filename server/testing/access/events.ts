import { ADMINS_OF_BRANCH, AROUND_CHILD, STAFF } from '../accessTable';
import { eventIn } from '../events';

const groupEvent = (ids) => eventIn(ids.branch, { groupIds: [ids.group] });
const onNewEvent = async ({ ids, as }) => ({
  path: `/events/${(await as.admin.post('/events', groupEvent(ids))).body.id}`,
});

export default {
  'GET /children/:id/events': {
    allowed: AROUND_CHILD,
    request: ({ ids }) => ({ path: `/children/${ids.child}/events` }),
  },
  'GET /events': { allowed: STAFF },
  'GET /events/:id': { allowed: [...AROUND_CHILD, 'classmateParent'], request: onNewEvent },
  'POST /events': { allowed: ADMINS_OF_BRANCH, request: ({ ids }) => ({ body: groupEvent(ids) }) },
  'PUT /events/:id': {
    allowed: ADMINS_OF_BRANCH,
    request: async (server) => ({ ...(await onNewEvent(server)), body: groupEvent(server.ids) }),
  },
  'DELETE /events/:id': { allowed: ADMINS_OF_BRANCH, request: onNewEvent },
};
