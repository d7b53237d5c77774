import { USUAL_HOURS } from '@kp/contract/rules/openingHours';
import { datesFrom, daysBetween, type CalendarDate } from '@kp/contract/rules/time';
import { sql } from 'kysely';
import { ADMINS } from '../../access/actor';
import { anyOf, institutionAdmin, onBranch, type AccessRule } from '../../access/rules';
import { seesBranch } from '../../access/visibility';
import type { Db } from '../../db/tables/index';
import { newId } from '../../db/values';
import { found } from '../../platform/errors';
import { endpoint } from '../endpoint';
import { revise } from './edition';
import { readBranches, readInstitution } from './read';

export const runsBranch: AccessRule<{ params: { id: string } }> = onBranch(
  ADMINS,
  ({ params }) => params.id,
);

const readBranch = async (db: Db, today: CalendarDate, id: string) =>
  found((await readBranches(db, today, sql`"branches"."id" = ${id}`, 'all'))[0]);

export const branchEndpoints = [
  endpoint('PUT /institution', institutionAdmin, ({ body, commit }) =>
    revise(commit, async (db) => {
      const row = { id: 'institution', about: {}, phone: null, links: [], ...body };
      await db
        .insertInto('institution')
        .values(row)
        .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
        .execute();
      return readInstitution(db);
    }),
  ),

  endpoint('GET /branches', anyOf(ADMINS), async ({ db, clock, actor }) => ({
    items: await readBranches(db, clock.today(), seesBranch(actor, 'branches.id'), 'none'),
    nextCursor: null,
  })),

  endpoint('GET /branches/:id', runsBranch, ({ db, clock, params }) =>
    readBranch(db, clock.today(), params.id),
  ),

  endpoint(
    'POST /branches',
    institutionAdmin,
    ({ body: { clientId: _, ...given }, clock, commit }) =>
      revise(commit, async (db) => {
        const id = newId();
        const defaults = {
          district: {},
          description: {},
          hours: USUAL_HOURS,
          links: [],
          active: true,
        };
        await db
          .insertInto('branches')
          .values({ ...defaults, ...given, id, createdAt: clock.now() })
          .execute();
        return readBranch(db, clock.today(), id);
      }),
  ),

  endpoint('PATCH /branches/:id', runsBranch, ({ params: { id }, body, clock, commit }) =>
    revise(commit, async (db) => {
      if (Object.keys(body).length > 0)
        await db.updateTable('branches').set(body).where('id', '=', id).execute();
      return readBranch(db, clock.today(), id);
    }),
  ),

  endpoint('POST /branches/:id/closed-days', runsBranch, ({ params, body, actor, commit }) =>
    revise(commit, async (db) => {
      const { from, to, reason = {} } = body;
      const dates = datesFrom(from, daysBetween(from, to ?? from) + 1);
      const branches = body.everyBranch
        ? await db
            .selectFrom('branches')
            .select('id')
            .where(seesBranch(actor, 'branches.id'))
            .execute()
        : [params];
      for (const { id: branchId } of branches) {
        await db
          .insertInto('closedDays')
          .values(dates.map((date) => ({ branchId, date, reason })))
          .onConflict((conflict) => conflict.columns(['branchId', 'date']).doUpdateSet({ reason }))
          .execute();
      }
      return {};
    }),
  ),

  endpoint('DELETE /branches/:id/closed-days/:date', runsBranch, ({ params, query, commit }) =>
    revise(commit, async (db) => {
      await db
        .deleteFrom('closedDays')
        .where('branchId', '=', params.id)
        .where('date', '>=', params.date)
        .where('date', '<=', query.to ?? params.date)
        .execute();
      return {};
    }),
  ),
];
