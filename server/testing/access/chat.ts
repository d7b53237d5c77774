import { randomUUID } from 'node:crypto';
import { AROUND_CHILD, ADMINS_OF_BRANCH, SIGNED_IN } from '../accessTable';
import { startChat } from '../chat';
import { multipart, photo } from '../files';

const inChat = (tail, body?, office = false) => ({
  allowed: ['parent', ...(office ? ADMINS_OF_BRANCH : ['teacher'])],
  request: async (server) => ({
    path: (await startChat(server, { office })).path + tail,
    body: body?.(),
  }),
});

export default {
  'GET /conversations': { allowed: SIGNED_IN },
  'GET /conversations/unread': { allowed: SIGNED_IN },
  'GET /conversations/contacts': { allowed: SIGNED_IN },
  'POST /conversations': {
    allowed: AROUND_CHILD,
    request: ({ ids }) => ({
      body: { childId: ids.child, parentId: ids.parent, teacherId: ids.teacher },
    }),
  },
  'GET /conversations/:id': inChat('', undefined, true),
  'GET /conversations/:id/messages': inChat('/messages'),
  'POST /conversations/:id/messages': inChat('/messages', () => ({
    clientId: randomUUID(),
    text: 'Salam',
  })),
  'POST /conversations/:id/images': {
    allowed: ['parent', 'teacher'],
    request: async (server) => ({
      path: `${(await startChat(server)).path}/images`,
      ...(await multipart({ clientId: randomUUID() }, await photo())),
    }),
  },
  'POST /conversations/:id/read': inChat('/read', () => ({ seq: 1 }), true),
};
