import { ADMINS, ADMINS_OF_BRANCH, ANYONE } from '../accessTable';
import { addPhoto, newBranch, newCourse, newService } from '../catalogue';
import { multipart, photo } from '../files';

const inBranch = (rest = '', body?) => ({
  allowed: ADMINS_OF_BRANCH,
  request: ({ ids }) => ({ path: `/branches/${ids.branch}${rest}`, body }),
});
const photoId = async ({ as, ids }) =>
  (await as.admin.get(`/branches/${ids.branch}`)).body.photos[0]?.id ??
  (await addPhoto(as.admin, ids.branch)).body.id;
const editing = (path, make, body) => ({
  allowed: ADMINS_OF_BRANCH,
  request: async ({ as, ids }) => ({
    path: `${path}/${(await as.admin.post(path, make(ids.branch))).body.id}`,
    body,
  }),
});
const links = [{ kind: 'website', url: 'gunes.example' }];
const hours = [{ opens: '8', closes: '19' }, null, null, null, null, null, null];

export default {
  'GET /catalogue': { allowed: ANYONE },
  'GET /catalogue/photos/:id/:size': {
    allowed: ANYONE,
    request: async (server) => ({ path: `/catalogue/photos/${await photoId(server)}/card` }),
  },
  'PUT /institution': {
    allowed: ['admin'],
    request: () => ({ body: { name: { az: 'Günəş' }, phone: '*0101', links } }),
  },
  'GET /branches': { allowed: ADMINS },
  'GET /branches/:id': inBranch(),
  'POST /branches': { allowed: ['admin'], request: () => ({ body: newBranch() }) },
  'PATCH /branches/:id': inBranch('', { active: true, hours, links }),
  'POST /branches/:id/closed-days': inBranch('/closed-days', {
    from: '2025-03-20',
    to: '2025-03-24',
    reason: { az: 'Novruz' },
  }),
  'DELETE /branches/:id/closed-days/:date': inBranch('/closed-days/2025-03-20'),
  'POST /branches/:id/photos': {
    allowed: ADMINS_OF_BRANCH,
    request: async ({ ids }) => ({
      path: `/branches/${ids.branch}/photos`,
      ...(await multipart({}, await photo())),
    }),
  },
  'PUT /branches/:id/photos': inBranch('/photos', { ids: [] }),
  'DELETE /branches/:id/photos/:photoId': {
    allowed: ADMINS_OF_BRANCH,
    request: async (server) => ({
      path: `/branches/${server.ids.branch}/photos/${await photoId(server)}`,
    }),
  },
  'POST /courses': {
    allowed: ADMINS_OF_BRANCH,
    request: ({ ids }) => ({ body: newCourse(ids.branch, { languages: ['az'] }) }),
  },
  'PATCH /courses/:id': editing('/courses', newCourse, {
    active: false,
    ageMin: 24,
    monthlyPrice: '80',
  }),
  'POST /services': {
    allowed: ADMINS_OF_BRANCH,
    request: ({ ids }) => ({ body: newService(ids.branch) }),
  },
  'PATCH /services/:id': editing('/services', newService, { active: false, price: '10' }),
};
