import { sql, type SqlBool } from 'kysely';
import { EVERYONE, STAFF, type Viewer } from '../../access/actor';
import {
  managesAnnouncement,
  mayAnnounce,
  onAnnouncement,
  onManagedAnnouncement,
  seesAnnouncement,
} from '../../access/announcements';
import { anyOf } from '../../access/rules';
import { readPage } from '../../db/helpers';
import type { Db } from '../../db/tables/index';
import { endpoint } from '../endpoint';
import { postAnnouncement } from './post';

/** The kind is a literal so that the partial index on it is used. */
const inboxRowsOf = (id: unknown) =>
  sql<SqlBool>`"notifications"."kind" = 'announcement' and "notifications"."targetRef" = 'announcement:' || ${id}`;

function announcementsFor(db: Db, viewer: Viewer) {
  const countIfManaged = (column: string) => sql<
    number | null
  >`case when ${managesAnnouncement(viewer)}
    then (select count(${sql.ref(column)}) from "notifications" where ${inboxRowsOf(sql.ref('announcements.id'))}) end`;
  return db
    .selectFrom('announcements')
    .innerJoin('users', 'users.id', 'announcements.createdBy')
    .selectAll('announcements')
    .select([
      'displayName as authorName',
      countIfManaged('targetRef').as('sent'),
      countIfManaged('readAt').as('read'),
    ]);
}

const withReach = <Row extends { sent: number | null; read: number | null }>(row: Row) => ({
  ...row,
  reach: row.sent === null ? null : { sent: Number(row.sent), read: Number(row.read) },
});

const readOne = async (db: Db, viewer: Viewer, id: string) =>
  withReach(
    await announcementsFor(db, viewer).where('announcements.id', '=', id).executeTakeFirstOrThrow(),
  );

export const announcementsEndpoints = [
  endpoint('GET /announcements', anyOf(EVERYONE), async ({ db, actor, query: { cursor } }) => {
    const page = await readPage(announcementsFor(db, actor).where(seesAnnouncement(actor)), {
      by: ['announcements.createdAt', 'announcements.id'],
      direction: 'desc',
      cursor,
    });
    return { ...page, items: page.items.map(withReach) };
  }),

  endpoint(
    'GET /announcements/:id',
    onAnnouncement(EVERYONE, ({ params }) => params.id),
    ({ db, actor, params }) => readOne(db, actor, params.id),
  ),

  endpoint('POST /announcements', mayAnnounce, ({ actor, body, commit }) =>
    commit(async (change) =>
      readOne(change.db, actor, await postAnnouncement(change, actor.id, body)),
    ),
  ),

  endpoint(
    'DELETE /announcements/:id',
    onManagedAnnouncement(STAFF, ({ params }) => params.id),
    ({ params: { id }, commit }) =>
      commit(async ({ db, clock, emit }) => {
        await db
          .updateTable('announcements')
          .set({ withdrawnAt: clock.now() })
          .where('id', '=', id)
          .execute();
        const holders = await db
          .deleteFrom('notifications')
          .where(inboxRowsOf(id))
          .returning('userId')
          .execute();
        emit(
          holders.map(({ userId }) => userId),
          { type: 'inbox.changed' },
        );
        return {};
      }),
  ),
];
