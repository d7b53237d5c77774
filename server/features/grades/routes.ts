import { markNamesakes } from '@kp/contract/rules/namesakes';
import { EVERYONE, STAFF } from '../../access/actor';
import { onChild, onGroup } from '../../access/rules';
import { enrolledOn } from '../../access/visibility';
import { readPage } from '../../db/helpers';
import { newId } from '../../db/values';
import { found, Problem } from '../../platform/errors';
import { endpoint, type Endpoint } from '../endpoint';
import { subjectEndpoints } from './subjects';

const RECENT_DATES = 8;
/** Where a grade entered on a later day stands on its own day's timeline. */
const BACKDATED_AT = '12:00';

const byId = ({ params }: { params: { id: string } }) => params.id;

export const gradesEndpoints: Endpoint[] = [
  ...subjectEndpoints,

  endpoint(
    'PUT /grades',
    onChild(STAFF, ({ body }) => body.entries.map(({ childId }) => childId)),
    ({ actor, body: { subjectId, date, entries }, commit }) =>
      commit(async ({ db, clock, emitToWatchers }) => {
        if (date > actor.today) throw new Problem('grade_in_future', { field: 'date' });
        const subjects = db.selectFrom('subjects').select('active').where('id', '=', subjectId);
        if (!found(await subjects.executeTakeFirst()).active) throw new Problem('subject_inactive');

        const now = clock.now();
        const at = date === actor.today ? now : clock.instantOf(date, BACKDATED_AT);
        for (const { childId, value, comment } of entries) {
          const key = { childId, subjectId, date };
          if (value === null) {
            await db
              .deleteFrom('grades')
              .where((row) => row.and(key))
              .execute();
            continue;
          }
          const given = { value, comment: comment || null, authorId: actor.id };
          await db
            .insertInto('grades')
            .values({ id: newId(), ...key, ...given, at, createdAt: now })
            .onConflict((conflict) =>
              conflict
                .columns(['childId', 'subjectId', 'date'])
                .doUpdateSet({ ...given, editedAt: now }),
            )
            .execute();
        }
        await emitToWatchers(
          entries.map(({ childId }) => ({ type: 'day.changed', childId, date })),
        );
        return {};
      }),
  ),

  endpoint('GET /groups/:id/grades', onGroup(STAFF, byId), async ({ db, actor, params, query }) => {
    const members = db
      .selectFrom('enrolments')
      .select('childId')
      .where('groupId', '=', params.id)
      .where(enrolledOn(actor.today));
    const children = await db
      .selectFrom('children')
      .leftJoin('grades', (join) =>
        join
          .onRef('childId', '=', 'children.id')
          .on('subjectId', '=', query.subjectId)
          .on('date', '=', query.date),
      )
      .select(['children.id', 'firstName', 'lastName', 'birthDate', 'value', 'comment'])
      .where('children.id', 'in', members)
      .orderBy('sortKey')
      .execute();
    const dates = await db
      .selectFrom('grades')
      .select('date')
      .distinct()
      .where('childId', 'in', members)
      .where('subjectId', '=', query.subjectId)
      .orderBy('date', 'desc')
      .limit(RECENT_DATES)
      .execute();
    return { children: markNamesakes(children), gradedDates: dates.map(({ date }) => date) };
  }),

  endpoint('GET /children/:id/subjects', onChild(EVERYONE, byId), async ({ db, params }) => {
    const latest = db
      .selectFrom('grades')
      .select(({ fn }) => ['childId', 'subjectId', fn.max('date').as('date')])
      .where('childId', '=', params.id)
      .groupBy(['childId', 'subjectId']);
    const items = await db
      .selectFrom(latest.as('latest'))
      .innerJoin('grades', (join) =>
        join
          .onRef('grades.childId', '=', 'latest.childId')
          .onRef('grades.subjectId', '=', 'latest.subjectId')
          .onRef('grades.date', '=', 'latest.date'),
      )
      .innerJoin('subjects', 'subjects.id', 'grades.subjectId')
      .select(['subjects.id', 'name', 'active', 'value', 'grades.date'])
      .orderBy('at', 'desc')
      .execute();
    return { items, nextCursor: null };
  }),

  endpoint('GET /children/:id/grades', onChild(EVERYONE, byId), async ({ db, params, query }) => {
    const { items, nextCursor } = await readPage(
      db
        .selectFrom('grades')
        .innerJoin('users', 'users.id', 'grades.authorId')
        .select(['grades.id', 'date', 'value', 'comment', 'editedAt', 'displayName as author'])
        .where('childId', '=', params.id)
        .where('subjectId', '=', query.subjectId),
      { by: ['date'], direction: 'desc', cursor: query.cursor },
    );
    return { items: items.map((row) => ({ ...row, edited: row.editedAt !== null })), nextCursor };
  }),
];
