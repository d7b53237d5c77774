import { servedMeals } from '@kp/contract/rules/menu';
import { ADMINS, EVERYONE } from '../../access/actor';
import { onBranch } from '../../access/rules';
import { emitPlansChanged } from '../../live/branchPlans';
import { endpoint } from '../endpoint';
import { copyLastWeek, readWeek, saveDay } from './weeks';

const adminOfBranch = onBranch<{ params: { id: string } }>(ADMINS, ({ params }) => params.id);

export const menusEndpoints = [
  endpoint(
    'GET /branches/:id/menu-weeks/:date',
    onBranch(EVERYONE, ({ params }) => params.id),
    ({ db, params }) => readWeek(db, params.id, params.date),
  ),

  endpoint('POST /branches/:id/menu-weeks/:date/copy', adminOfBranch, ({ commit, params }) =>
    commit(async (change) => {
      await emitPlansChanged(change, params.id);
      return copyLastWeek(change.db, params.id, params.date);
    }),
  ),

  endpoint('PUT /branches/:id/menus/:date', adminOfBranch, ({ commit, params, body }) =>
    commit(async (change) => {
      const meals = servedMeals(body.meals);
      await saveDay(change.db, params.id, params.date, meals);
      await emitPlansChanged(change, params.id);
      return { date: params.date, meals };
    }),
  ),
];
