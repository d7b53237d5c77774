import { randomUUID } from 'node:crypto';
import { ADMINS, ADMINS_OF_BRANCH } from '../accessTable';
import { multipart, photo } from '../files';

const ofBranch = (request) => ({ allowed: ADMINS_OF_BRANCH, request });
const unique = () => `n${randomUUID()}`;
const newChild = (ids) => ({
  firstName: 'Nur',
  lastName: 'Quliyeva',
  birthDate: '2021-04-03',
  branchId: ids.branch,
});
const link = ({ ids }) => ({
  path: `/children/${ids.classmate}/parents/${ids.coParent}`,
  body: { relation: 'father' },
});

async function newEnrolment({ ids, as }) {
  const { id } = (await as.admin.post('/children', newChild(ids))).body;
  return { childId: id, groupId: ids.group, startDate: '2025-03-01', monthlyFee: '300' };
}

export default {
  'GET /console/choices': { allowed: ADMINS },
  'GET /console/overview': { allowed: ADMINS },
  'GET /users': { allowed: ADMINS },
  'GET /users/:id': ofBranch(({ ids }) => ({ path: `/users/${ids.coParent}` })),
  'POST /users': ofBranch(({ ids }) => ({
    body: { role: 'parent', login: unique(), displayName: 'Lalə', branchIds: [ids.branch] },
  })),
  'PATCH /users/:id': ofBranch(({ ids }) => ({
    path: `/users/${ids.coParent}`,
    body: { status: 'disabled', displayName: 'Lalə' },
  })),
  'POST /users/:id/password': ofBranch(({ ids }) => ({ path: `/users/${ids.coParent}/password` })),
  'GET /children': { allowed: ADMINS },
  'GET /children/:id': ofBranch(({ ids }) => ({ path: `/children/${ids.child}` })),
  'POST /children': ofBranch(({ ids }) => ({ body: newChild(ids) })),
  'PATCH /children/:id': ofBranch(({ ids }) => ({
    path: `/children/${ids.child}`,
    body: { allergies: 'Qoz', active: true },
  })),
  'PUT /children/:id/photo': ofBranch(async ({ ids }) => ({
    path: `/children/${ids.child}/photo`,
    ...(await multipart({}, await photo())),
  })),
  'DELETE /children/:id/photo': ofBranch(({ ids }) => ({ path: `/children/${ids.child}/photo` })),
  'PUT /children/:id/parents/:userId': ofBranch(link),
  'DELETE /children/:id/parents/:userId': ofBranch((server) => ({ path: link(server).path })),
  'GET /groups': { allowed: ADMINS },
  'POST /groups': ofBranch(({ ids }) => ({
    body: { name: unique(), branchId: ids.branch, teacherIds: [ids.teacher] },
  })),
  'PATCH /groups/:id': ofBranch(({ ids }) => ({
    path: `/groups/${ids.group}`,
    body: { name: unique(), programmeId: null },
  })),
  'GET /children/:id/enrolments': {
    allowed: ['parent', ...ADMINS_OF_BRANCH],
    request: ({ ids }) => ({ path: `/children/${ids.child}/enrolments` }),
  },
  'POST /enrolments': ofBranch(async (server) => ({ body: await newEnrolment(server) })),
  'PATCH /enrolments/:id': ofBranch(({ ids }) => ({
    path: `/enrolments/${ids.childEnrolment}`,
    body: { monthlyFee: '250', endDate: '2025-06-30' },
  })),
  'POST /enrolments/:id/move': ofBranch(async (server) => {
    const { admin } = server.as;
    const enrolment = (await admin.post('/enrolments', await newEnrolment(server))).body;
    const group = (await admin.post('/groups', { name: unique(), branchId: server.ids.branch }))
      .body;
    return {
      path: `/enrolments/${enrolment.id}/move`,
      body: { groupId: group.id, startDate: '2025-03-12' },
    };
  }),
};
