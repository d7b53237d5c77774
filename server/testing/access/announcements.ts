import { AROUND_CHILD, SIGNED_IN, STAFF_OF_CHILD } from '../accessTable';
import { announce } from '../chat';

const posted = async ({ as, ids }) => ({
  path: `/announcements/${(await announce(as.teacher, 'group', ids.group)).body.id}`,
});

export default {
  'GET /announcements': { allowed: SIGNED_IN },
  'GET /announcements/:id': { allowed: [...AROUND_CHILD, 'classmateParent'], request: posted },
  'POST /announcements': {
    allowed: STAFF_OF_CHILD,
    request: ({ ids }) => ({
      body: { scope: 'group', targetId: ids.group, title: { az: 'Elan' }, body: { ru: 'Текст' } },
    }),
  },
  'DELETE /announcements/:id': { allowed: STAFF_OF_CHILD, request: posted },
};
