import { NOW } from '../server';
import { SIGNED_IN } from '../accessTable';

const own = (body?) => ({ allowed: SIGNED_IN, request: () => ({ body }) });

export default {
  'GET /notifications': own(),
  'GET /notifications/unread': own(),
  'POST /notifications/read': own({ targetRef: 'payments', upTo: NOW }),
  'GET /me/alerts': own(),
  'PATCH /me/alerts': own({ care: true }),
  'PUT /me/device': own({ token: 'device-token', platform: 'ios' }),
  'DELETE /me/device': own(),
};
