import type { ChargeFilter } from '@kp/contract/api/payments';
import { fullName } from '@kp/contract/rules/names';
import { sql, type SqlBool } from 'kysely';
import type { Actor } from '../../access/actor';
import { seesBranch } from '../../access/visibility';
import { matchesSearch, readPage } from '../../db/helpers';
import type { Db } from '../../db/tables/index';
import { balanceOf, sumsOut } from './statement';

const unpaid = sql<SqlBool>`"charges"."paid" < "charges"."amount"`;

function branchesOf(db: Db, actor: Actor, branchId?: string) {
  const branches = db.selectFrom('branches').select('id').where(seesBranch(actor, 'branches.id'));
  return branchId ? branches.where('id', '=', branchId) : branches;
}

function chargesIn(db: Db, actor: Actor, { month, branchId, show, search }: ChargeFilter) {
  // The cross join and the `|| ''` keep SQLite walking children by name, so a page needs no sort.
  return db
    .selectFrom('children')
    .crossJoin('charges')
    .whereRef('charges.childId', '=', 'children.id')
    .where('month', '=', month)
    .where(sql<string>`"children"."branchId" || ''`, 'in', branchesOf(db, actor, branchId))
    .where(matchesSearch('children.search', search))
    .$if(show !== 'all', (query) =>
      query.where((eb) => (show === 'unpaid' ? unpaid : eb.not(unpaid))),
    );
}

export async function readCharges(
  db: Db,
  actor: Actor,
  filter: ChargeFilter,
  page: { cursor?: string; size?: number },
) {
  const { items, nextCursor } = await readPage(
    chargesIn(db, actor, filter).select([
      'children.id',
      'sortKey',
      'firstName',
      'lastName',
      'birthDate',
      'branchId',
      'month',
      'amount',
      'paid',
    ]),
    { by: ['children.sortKey', 'children.id'], ...page },
  );
  return {
    items: items.map((row) => ({
      id: row.id,
      name: fullName(row),
      birthDate: row.birthDate,
      branchId: row.branchId,
      ...balanceOf(row, actor.today),
    })),
    nextCursor,
  };
}

export async function readMonthTotals(
  db: Db,
  actor: Actor,
  filter: Pick<ChargeFilter, 'month' | 'branchId'>,
) {
  const sum = (of: string) => sql<number>`coalesce(sum(${sql.ref(of)}), 0)`;
  const total = await db
    .selectFrom('charges')
    .innerJoin('children', 'children.id', 'charges.childId')
    .where('month', '=', filter.month)
    .where('children.branchId', 'in', branchesOf(db, actor, filter.branchId))
    .select([
      sum('amount').as('amount'),
      sum('paid').as('paid'),
      sql<number>`coalesce(sum("amount" - "paid") filter (where ${unpaid}), 0)`.as('remainder'),
      sql<number>`count(*) filter (where ${unpaid})`.as('unpaidCount'),
    ])
    .executeTakeFirstOrThrow();
  return { ...sumsOut(total), unpaidCount: total.unpaidCount };
}
