import { randomUUID } from 'node:crypto';
import { AROUND_CHILD } from '../accessTable';

const note = () => ({ clientId: randomUUID(), text: 'Salam' });

export default {
  'GET /children/:id/notes': {
    allowed: AROUND_CHILD,
    request: ({ ids }) => ({ path: `/children/${ids.child}/notes` }),
  },
  'POST /children/:id/notes': {
    allowed: AROUND_CHILD,
    request: ({ ids }) => ({ path: `/children/${ids.child}/notes`, body: note() }),
  },
  'POST /children/:id/notes/read': {
    allowed: AROUND_CHILD,
    async request({ ids, as }) {
      const { body } = await as.coParent.post(`/children/${ids.child}/notes`, note());
      return { path: `/children/${ids.child}/notes/read`, body: { noteId: body.id } };
    },
  },
};
