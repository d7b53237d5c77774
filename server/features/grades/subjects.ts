import { pickText, type Translated } from '@kp/contract/rules/language';
import { ADMINS, STAFF } from '../../access/actor';
import { anyOf } from '../../access/rules';
import { matchesSearch, readPage } from '../../db/helpers';
import { nameColumns, newId } from '../../db/values';
import { found } from '../../platform/errors';
import { endpoint } from '../endpoint';

export const subjectName = (name: Translated) => ({
  name,
  ...nameColumns(pickText(name, 'az'), ...Object.values(name)),
});

export const subjectEndpoints = [
  endpoint('GET /subjects', anyOf(STAFF), ({ db, query }) =>
    readPage(db.selectFrom('subjects').selectAll().where(matchesSearch('search', query.search)), {
      by: ['sortKey', 'id'],
      cursor: query.cursor,
      size: 200,
    }),
  ),

  endpoint('POST /subjects', anyOf(ADMINS), ({ body, commit }) =>
    commit(async ({ db, clock }) => {
      const row = {
        id: newId(),
        active: body.active ?? true,
        createdAt: clock.now(),
        ...subjectName(body.name),
      };
      await db.insertInto('subjects').values(row).execute();
      return row;
    }),
  ),

  endpoint('PATCH /subjects/:id', anyOf(ADMINS), ({ params: { id }, body, commit }) =>
    commit(({ db }) =>
      db
        .updateTable('subjects')
        .set({ id, active: body.active, ...(body.name && subjectName(body.name)) })
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirst()
        .then(found),
    ),
  ),
];
