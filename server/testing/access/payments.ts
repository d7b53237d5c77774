import { ADMINS_OF_BRANCH } from '../accessTable';
import { paymentFor } from '../payments';

const chargePath = ({ ids }) => `/children/${ids.child}/charges/2025-03`;
const ofBranch = (path) => ({
  allowed: ADMINS_OF_BRANCH,
  request: ({ ids }) => ({ path: `${path}?month=2025-03&branchId=${ids.branch}` }),
});

export default {
  'GET /children/:id/payments': {
    allowed: ['parent', ...ADMINS_OF_BRANCH],
    request: ({ ids }) => ({ path: `/children/${ids.child}/payments` }),
  },
  'PUT /children/:id/charges/:month': {
    allowed: ADMINS_OF_BRANCH,
    request: (server) => ({ path: chargePath(server), body: { amount: '300.00' } }),
  },
  'DELETE /children/:id/charges/:month': {
    allowed: ADMINS_OF_BRANCH,
    request: (server) => ({ path: chargePath(server) }),
  },
  'POST /payments': {
    allowed: ADMINS_OF_BRANCH,
    request: ({ ids }) => ({ body: paymentFor(ids.child, { due: '300' }) }),
  },
  'POST /payments/:id/void': {
    allowed: ADMINS_OF_BRANCH,
    async request({ ids, as }) {
      const { body } = await as.admin.post('/payments', paymentFor(ids.child));
      return { path: `/payments/${body.id}/void`, body: { reason: 'Wrong child' } };
    },
  },
  'GET /charges': ofBranch('/charges'),
  'GET /charges/totals': ofBranch('/charges/totals'),
  'GET /charges/export': ofBranch('/charges/export'),
};
