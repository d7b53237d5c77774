import type { Db } from '../../db/tables/index';

/** A child's notes in the shape of the contract. */
export const notesOf = (db: Db, childId: string) =>
  db
    .selectFrom('notes')
    .innerJoin('users', 'users.id', 'notes.authorId')
    .select(['notes.id', 'childId', 'clientId', 'authorId', 'displayName as authorName'])
    .select(['fromParent', 'kind', 'text', 'firstDate', 'lastDate', 'reason', 'person', 'time'])
    .select(['notes.createdAt', 'readAt'])
    .where('childId', '=', childId);
