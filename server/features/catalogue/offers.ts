import { toQepik, type Money } from '@kp/contract/rules/money';
import { ADMINS } from '../../access/actor';
import { onCourse, onService } from '../../access/catalogue';
import { onBranch } from '../../access/rules';
import { newId } from '../../db/values';
import { Problem } from '../../platform/errors';
import { endpoint } from '../endpoint';
import { revise } from './edition';
import { courseOf, serviceOf } from './read';

/** Null clears a price; undefined leaves it as it is. */
const qepikOf = (price: Money | null | undefined) =>
  typeof price === 'string' ? toQepik(price) : price;

export const offerEndpoints = [
  endpoint(
    'POST /courses',
    onBranch(ADMINS, ({ body }) => body.branchId),
    ({ body: { clientId: _, ...given }, clock, commit }) =>
      revise(commit, async (db) => {
        const defaults = { kind: 'course' as const, content: {}, scheduleText: {}, active: true };
        const row = {
          ...defaults,
          ...given,
          monthlyPrice: qepikOf(given.monthlyPrice),
          id: newId(),
          createdAt: clock.now(),
        };
        return courseOf(
          await db.insertInto('courses').values(row).returningAll().executeTakeFirstOrThrow(),
        );
      }),
  ),

  endpoint(
    'PATCH /courses/:id',
    onCourse(ADMINS, ({ params }) => params.id),
    ({ params: { id }, body, commit }) =>
      revise(commit, async (db) => {
        // Setting the id to itself keeps an empty edit valid SQL.
        const changes = { ...body, id, monthlyPrice: qepikOf(body.monthlyPrice) };
        const row = await db
          .updateTable('courses')
          .set(changes)
          .where('id', '=', id)
          .returningAll()
          .executeTakeFirstOrThrow();
        if (row.ageMax < row.ageMin) throw new Problem('ages_reversed', { field: 'ageMax' });
        return courseOf(row);
      }),
  ),

  endpoint(
    'POST /services',
    onBranch(ADMINS, ({ body }) => body.branchId),
    ({ body: { clientId: _, ...given }, clock, commit }) =>
      revise(commit, async (db) => {
        const defaults = { description: {}, unit: 'month' as const, active: true };
        const row = {
          ...defaults,
          ...given,
          price: qepikOf(given.price),
          id: newId(),
          createdAt: clock.now(),
        };
        return serviceOf(
          await db.insertInto('services').values(row).returningAll().executeTakeFirstOrThrow(),
        );
      }),
  ),

  endpoint(
    'PATCH /services/:id',
    onService(ADMINS, ({ params }) => params.id),
    ({ params: { id }, body, commit }) =>
      revise(commit, async (db) => {
        const changes = { ...body, id, price: qepikOf(body.price) };
        return serviceOf(
          await db
            .updateTable('services')
            .set(changes)
            .where('id', '=', id)
            .returningAll()
            .executeTakeFirstOrThrow(),
        );
      }),
  ),
];
