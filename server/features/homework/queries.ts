import type { HomeworkDetail } from '@kp/contract/api/homework';
import { DONE_STATES, type HomeworkTab } from '@kp/contract/rules/homework';
import { markNamesakes } from '@kp/contract/rules/namesakes';
import { sql } from 'kysely';
import type { Viewer } from '../../access/actor';
import { seesChild } from '../../access/visibility';
import { readPage } from '../../db/helpers';
import type { Db } from '../../db/tables/index';
import { found } from '../../platform/errors';

export const attachmentsOf = (db: Db, homeworkId: string) =>
  db
    .selectFrom('homeworkFiles')
    .innerJoin('files', 'files.publicId', 'homeworkFiles.publicId')
    .selectAll('files')
    .where('homeworkId', '=', homeworkId)
    .orderBy('createdAt')
    .execute();

export async function readHomework(db: Db, viewer: Viewer, id: string): Promise<HomeworkDetail> {
  const task = await db
    .selectFrom('homework')
    .innerJoin('groups', 'groups.id', 'homework.groupId')
    .innerJoin('users', 'users.id', 'homework.authorId')
    .selectAll('homework')
    .select(['groups.name as groupName', 'displayName as author'])
    .where('homework.id', '=', id)
    .executeTakeFirst()
    .then(found);
  const statuses = await db
    .selectFrom('homeworkStatuses')
    .innerJoin('children', 'children.id', 'homeworkStatuses.childId')
    .select(['childId', 'firstName', 'lastName', 'birthDate', 'state'])
    .where('homeworkId', '=', id)
    .where(seesChild(viewer, 'children.id'))
    .orderBy('sortKey')
    .execute();
  return {
    ...task,
    edited: task.editedAt !== null,
    statuses: markNamesakes(statuses),
    attachments: await attachmentsOf(db, id),
  };
}

const countOf = (state?: string) => sql<number>`(select count(*) from "homeworkStatuses"
  where "homeworkId" = "homework"."id" and "state" = ${state ?? sql.ref('state')})`;

export const readGroupHomework = (db: Db, groupId: string, cursor?: string) =>
  readPage(
    db
      .selectFrom('homework')
      .select(['id', 'title', 'dueDate', countOf().as('given')])
      .select([countOf('doneAtHome').as('doneAtHome'), countOf('confirmed').as('confirmed')])
      .where('groupId', '=', groupId),
    { by: ['dueDate', 'id'], direction: 'desc', cursor },
  );

export const homeworkOf = (db: Db, childId: string) =>
  db
    .selectFrom('homeworkStatuses')
    .innerJoin('homework', 'homework.id', 'homeworkStatuses.homeworkId')
    .select(['homework.id', 'title', 'homeworkStatuses.dueDate'])
    .where('childId', '=', childId);

export function readChildHomework(
  db: Db,
  { today }: Viewer,
  childId: string,
  { tab, cursor }: { tab?: HomeworkTab; cursor?: string },
) {
  let tasks = homeworkOf(db, childId).select(['state', 'homeworkId']);
  if (tab) tasks = tasks.where('state', tab === 'done' ? 'in' : 'not in', DONE_STATES);
  if (tab === 'open') tasks = tasks.where('homeworkStatuses.dueDate', '>=', today);
  if (tab === 'overdue') tasks = tasks.where('homeworkStatuses.dueDate', '<', today);
  const direction = tab === 'open' ? 'asc' : 'desc';
  return readPage(tasks, { by: ['homeworkStatuses.dueDate', 'homeworkId'], direction, cursor });
}
