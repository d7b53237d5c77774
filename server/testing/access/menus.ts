import { ADMINS_OF_BRANCH, AROUND_CHILD } from '../accessTable';

const body = { meals: [{ meal: 'lunch', items: { az: 'Dovğa' } }] };

export default {
  'GET /branches/:id/menu-weeks/:date': {
    allowed: [...AROUND_CHILD, 'classmateParent'],
    request: ({ ids }) => ({ path: `/branches/${ids.branch}/menu-weeks/2025-03-10` }),
  },
  'POST /branches/:id/menu-weeks/:date/copy': {
    allowed: ADMINS_OF_BRANCH,
    async request({ ids, as }) {
      await as.admin.put(`/branches/${ids.branch}/menus/2025-03-03`, body);
      return { path: `/branches/${ids.branch}/menu-weeks/2025-03-10/copy` };
    },
  },
  'PUT /branches/:id/menus/:date': {
    allowed: ADMINS_OF_BRANCH,
    request: ({ ids }) => ({ path: `/branches/${ids.branch}/menus/2025-03-12`, body }),
  },
};
