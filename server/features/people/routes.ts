import { ADMINS } from '../../access/actor';
import { grantsOwnBranches, onAccount, onEnrollableCourse, onEnrolment } from '../../access/people';
import { allOf, anyOf, onBranch, onChild, onGroup } from '../../access/rules';
import { hashPassword, randomPassword } from '../../platform/passwords';
import { endpoint, type Endpoint } from '../endpoint';
import { withUpload } from '../files/store';
import { listAccounts, readAccount } from './accountQueries';
import { createAccount, replacePassword, updateAccount } from './accounts';
import { listChildren, readChild } from './childQueries';
import { createChild, updateChild } from './children';
import { listEnrolments, readEnrolment } from './enrolmentQueries';
import { moveEnrolment, startEnrolment, updateEnrolment } from './enrolments';
import { createGroup, listGroups, readGroup, updateGroup } from './groups';
import { linkParent, unlinkParent } from './links';
import { readChoices, readOverview } from './overview';
import { setPortrait } from './portrait';

const idInPath = ({ params }: { params: { id: string } }) => params.id;
const admins = anyOf(ADMINS);
const ownChild = onChild(ADMINS, idInPath);
const ownEnrolment = onEnrolment(ADMINS, idInPath);
const ownLink = allOf<{ params: { id: string; userId: string } }>(
  ownChild,
  onAccount(({ params }) => params.userId),
);

const accountEndpoints = [
  endpoint('GET /users', admins, ({ db, actor, query }) => listAccounts(db, actor, query)),
  endpoint('GET /users/:id', onAccount(idInPath), ({ db, actor, params }) =>
    readAccount(db, actor, params.id),
  ),
  endpoint(
    'POST /users',
    allOf(
      onChild(ADMINS, ({ body }) => body.link?.childId ?? []),
      grantsOwnBranches,
    ),
    async ({ db, actor, body, commit }) => {
      const temporaryPassword = randomPassword();
      const passwordHash = await hashPassword(temporaryPassword);
      const { id } = await commit((change) => createAccount(change, actor, body, passwordHash));
      return { ...(await readAccount(db, actor, id)), temporaryPassword };
    },
  ),
  endpoint(
    'PATCH /users/:id',
    allOf(
      onAccount(({ params }) => params.id),
      grantsOwnBranches,
    ),
    async ({ db, actor, params, body, commit }) => {
      await commit((change) => updateAccount(change, actor, params.id, body));
      return readAccount(db, actor, params.id);
    },
  ),
  endpoint(
    'POST /users/:id/password',
    onAccount(idInPath),
    async ({ db, actor, params, commit }) => {
      const temporaryPassword = randomPassword();
      const passwordHash = await hashPassword(temporaryPassword);
      await commit((change) => replacePassword(change, actor, params.id, passwordHash));
      return { ...(await readAccount(db, actor, params.id)), temporaryPassword };
    },
  ),
];

const childEndpoints = [
  endpoint('GET /children', admins, ({ db, actor, query }) => listChildren(db, actor, query)),
  endpoint('GET /children/:id', ownChild, ({ db, actor, params }) =>
    readChild(db, actor, params.id),
  ),
  endpoint(
    'POST /children',
    onBranch(ADMINS, ({ body }) => body.branchId),
    async ({ db, actor, body, commit }) => {
      const { id } = await commit((change) => createChild(change, body));
      return readChild(db, actor, id);
    },
  ),
  endpoint(
    'PATCH /children/:id',
    allOf(
      onChild(ADMINS, ({ params }) => params.id),
      onBranch(ADMINS, ({ body }) => body.branchId ?? []),
    ),
    async ({ db, actor, params, body, commit }) => {
      await commit((change) => updateChild(change, params.id, body));
      return readChild(db, actor, params.id);
    },
  ),
  endpoint('PUT /children/:id/photo', ownChild, (call) =>
    withUpload(call, { owner: 'portrait', types: ['photo'] }, (file) => setPortrait(call, file)),
  ),
  endpoint('DELETE /children/:id/photo', ownChild, (call) => setPortrait(call, null)),
  endpoint('PUT /children/:id/parents/:userId', ownLink, async ({ params, body, commit }) => {
    await commit((change) =>
      linkParent(change, { ...body, childId: params.id, parentId: params.userId }),
    );
    return {};
  }),
  endpoint('DELETE /children/:id/parents/:userId', ownLink, async ({ params, commit }) => {
    await commit((change) => unlinkParent(change, { childId: params.id, parentId: params.userId }));
    return {};
  }),
];

const groupEndpoints = [
  endpoint('GET /groups', admins, ({ db, actor, query }) => listGroups(db, actor, query)),
  endpoint(
    'POST /groups',
    onBranch(ADMINS, ({ body }) => body.branchId),
    async ({ db, actor, body, commit }) => {
      const { id } = await commit((change) => createGroup(change, actor, body));
      return readGroup(db, actor, id);
    },
  ),
  endpoint(
    'PATCH /groups/:id',
    onGroup(ADMINS, idInPath),
    async ({ db, actor, params, body, commit }) => {
      await commit((change) => updateGroup(change, actor, params.id, body));
      return readGroup(db, actor, params.id);
    },
  ),
];

const enrolmentEndpoints = [
  endpoint(
    'GET /children/:id/enrolments',
    onChild(['parent', 'admin'], idInPath),
    ({ db, actor, params, query }) => listEnrolments(db, params.id, actor.today, query.cursor),
  ),
  endpoint(
    'POST /enrolments',
    allOf(
      onChild(ADMINS, ({ body }) => body.childId),
      onGroup(ADMINS, ({ body }) => body.groupId ?? []),
      onEnrollableCourse(ADMINS, ({ body }) => body.courseId ?? []),
    ),
    async ({ db, actor, body, commit }) => {
      const { id } = await commit((change) => startEnrolment(change, body));
      return readEnrolment(db, id, actor.today);
    },
  ),
  endpoint('PATCH /enrolments/:id', ownEnrolment, async ({ db, actor, params, body, commit }) => {
    await commit((change) => updateEnrolment(change, params.id, body));
    return readEnrolment(db, params.id, actor.today);
  }),
  endpoint(
    'POST /enrolments/:id/move',
    allOf(
      onEnrolment(ADMINS, ({ params }) => params.id),
      onGroup(ADMINS, ({ body }) => body.groupId),
    ),
    async ({ db, actor, params, body, commit }) => {
      const { id } = await commit((change) => moveEnrolment(change, params.id, body));
      return readEnrolment(db, id, actor.today);
    },
  ),
];

export const peopleEndpoints: Endpoint[] = [
  endpoint('GET /console/choices', admins, ({ db, actor }) => readChoices(db, actor)),
  endpoint('GET /console/overview', admins, ({ db, actor, query }) =>
    readOverview(db, actor, query.branchId),
  ),
  ...accountEndpoints,
  ...childEndpoints,
  ...groupEndpoints,
  ...enrolmentEndpoints,
];
