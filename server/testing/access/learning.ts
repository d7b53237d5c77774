import { ADMINS, AROUND_CHILD, STAFF, STAFF_OF_CHILD } from '../accessTable';
import { pdf, upload, multipart } from '../files';
import { TODAY } from '../server';

const task = ({ group }) => ({ groupId: group, title: 'Draw', body: 'A tree', dueDate: TODAY });
const newTask = async ({ as, ids }) => (await as.teacher.post('/homework', task(ids))).body.id;
const newSubject = async ({ as }) =>
  (await as.admin.post('/subjects', { name: { az: 'Rəsm' } })).body.id;
const onTask =
  (rest = '', body?) =>
  async (server) => ({ path: `/homework/${await newTask(server)}${rest}`, body });

export default {
  'POST /homework': { allowed: STAFF_OF_CHILD, request: ({ ids }) => ({ body: task(ids) }) },
  'GET /homework/:id': { allowed: [...AROUND_CHILD, 'classmateParent'], request: onTask() },
  'PATCH /homework/:id': {
    allowed: STAFF_OF_CHILD,
    request: onTask('', { title: 'Paint', dueDate: TODAY }),
  },
  'DELETE /homework/:id': { allowed: STAFF_OF_CHILD, request: onTask() },
  'POST /homework/:id/files': {
    allowed: STAFF_OF_CHILD,
    request: async (server) => ({
      ...(await onTask('/files')(server)),
      ...(await multipart({}, await pdf())),
    }),
  },
  'DELETE /homework/:id/files/:publicId': {
    allowed: STAFF_OF_CHILD,
    async request(server) {
      const { path } = await onTask('/files')(server);
      return {
        path: `${path}/${(await upload(server.as.teacher, path, {}, await pdf())).body.publicId}`,
      };
    },
  },
  'GET /groups/:id/homework': {
    allowed: STAFF_OF_CHILD,
    request: ({ ids }) => ({ path: `/groups/${ids.group}/homework` }),
  },
  'GET /children/:id/homework': {
    allowed: AROUND_CHILD,
    request: ({ ids }) => ({ path: `/children/${ids.child}/homework?tab=open` }),
  },
  'PUT /children/:id/homework/:homeworkId': {
    allowed: AROUND_CHILD,
    request: async (server) => ({
      path: `/children/${server.ids.child}/homework/${await newTask(server)}`,
      body: { state: 'doneAtHome' },
    }),
  },
  'GET /subjects': { allowed: STAFF },
  'POST /subjects': { allowed: ADMINS, request: () => ({ body: { name: { az: 'Rəsm' } } }) },
  'PATCH /subjects/:id': {
    allowed: ADMINS,
    request: async (server) => ({
      path: `/subjects/${await newSubject(server)}`,
      body: { active: false },
    }),
  },
  'PUT /grades': {
    allowed: STAFF_OF_CHILD,
    request: async (server) => ({
      body: {
        subjectId: await newSubject(server),
        date: TODAY,
        entries: [{ childId: server.ids.child, value: 5, comment: 'Good' }],
      },
    }),
  },
  'GET /groups/:id/grades': {
    allowed: STAFF_OF_CHILD,
    request: async (server) => ({
      path: `/groups/${server.ids.group}/grades?date=${TODAY}&subjectId=${await newSubject(server)}`,
    }),
  },
  'GET /children/:id/subjects': {
    allowed: AROUND_CHILD,
    request: ({ ids }) => ({ path: `/children/${ids.child}/subjects` }),
  },
  'GET /children/:id/grades': {
    allowed: AROUND_CHILD,
    request: async (server) => ({
      path: `/children/${server.ids.child}/grades?subjectId=${await newSubject(server)}`,
    }),
  },
};
