import { ADMINS, ADMINS_OF_BRANCH } from '../accessTable';
import { multipart } from '../files';
import { finishedRun } from '../roster';

const FILE = 'First name,Last name,Date of birth\nNur,Quliyeva,03.04.2021';
const fileFor = ({ ids }) => multipart({ branchId: ids.branch }, Buffer.from(FILE), 'roster.csv');

export default {
  'GET /roster-import/template': { allowed: ADMINS },
  'POST /roster-import/preview': { allowed: ADMINS_OF_BRANCH, request: fileFor },
  'POST /roster-import': {
    allowed: ADMINS_OF_BRANCH,
    async request(server) {
      await Promise.all(ADMINS_OF_BRANCH.map((name) => finishedRun(server.as[name])));
      return fileFor(server);
    },
  },
  'GET /roster-import': { allowed: ADMINS },
  'DELETE /roster-import': { allowed: ADMINS },
};
