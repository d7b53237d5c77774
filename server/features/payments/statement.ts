import type { MonthBalance, Payment, Statement } from '@kp/contract/api/payments';
import {
  isLate,
  paymentStatusOf,
  remainderOf,
  totalOf,
  type Charge,
} from '@kp/contract/rules/billing';
import { fromQepik } from '@kp/contract/rules/money';
import { fullName } from '@kp/contract/rules/names';
import { monthOf, type CalendarDate } from '@kp/contract/rules/time';
import type { Actor } from '../../access/actor';
import type { Db, Tables } from '../../db/tables/index';

export const sumsOut = ({ amount, paid, remainder }: ReturnType<typeof totalOf>) => ({
  due: fromQepik(amount),
  paid: fromQepik(paid),
  remainder: fromQepik(remainder),
});

export const balanceOf = (charge: Charge, today: CalendarDate): MonthBalance => ({
  month: charge.month,
  ...sumsOut({ ...charge, remainder: remainderOf(charge) }),
  status: paymentStatusOf(charge, today),
  late: isLate(charge, today),
});

export const paymentOut = (row: Tables['payments']): Payment => ({
  ...row,
  amount: fromQepik(row.amount),
  currency: 'AZN',
});

export const readChildName = async (db: Db, childId: string) =>
  fullName(
    await db
      .selectFrom('children')
      .select(['firstName', 'lastName'])
      .where('id', '=', childId)
      .executeTakeFirstOrThrow(),
  );

async function readEnrolments(db: Db, childId: string) {
  const rows = await db
    .selectFrom('enrolments')
    .leftJoin('groups', 'groups.id', 'enrolments.groupId')
    .leftJoin('courses', 'courses.id', 'enrolments.courseId')
    .select(['enrolments.id', 'monthlyFee', 'groups.name', 'courses.title'])
    .where('childId', '=', childId)
    .orderBy('startDate', 'desc')
    .execute();
  return rows.map(({ id, name, title, monthlyFee }) => ({
    id,
    title: title ?? { az: name ?? '' },
    monthlyFee: fromQepik(monthlyFee),
  }));
}

export async function readStatement(
  db: Db,
  { role, today }: Actor,
  childId: string,
): Promise<Statement> {
  const [childName, enrolments, charges, payments] = await Promise.all([
    readChildName(db, childId),
    readEnrolments(db, childId),
    db
      .selectFrom('charges')
      .selectAll()
      .where('childId', '=', childId)
      .orderBy('month', 'desc')
      .execute(),
    db
      .selectFrom('payments')
      .selectAll()
      .where('childId', '=', childId)
      // A voided payment may have been another family's.
      .$if(role !== 'admin', (query) => query.where('voidedAt', 'is', null))
      .orderBy('paidAt')
      .orderBy('id')
      .execute(),
  ]);
  const months = new Map(charges.map((charge) => [charge.month, charge]));
  for (const { periodMonth: month } of payments) {
    if (!months.has(month))
      months.set(month, { childId, month, amount: 0, paid: 0, edited: false });
  }
  const newestFirst = [...months.values()].sort((a, b) => (a.month < b.month ? 1 : -1));
  const years = new Set(newestFirst.map(({ month }) => month.slice(0, 4)));
  return {
    childName,
    enrolments,
    months: newestFirst.map((charge) => ({
      ...balanceOf(charge, today),
      charged: charge.edited || charge.amount > 0,
      edited: charge.edited,
      payments: payments.filter(({ periodMonth }) => periodMonth === charge.month).map(paymentOut),
    })),
    years: [...years].map((year) => ({
      year,
      ...sumsOut(totalOf(charges.filter(({ month }) => month.startsWith(year)))),
    })),
    owed: fromQepik(totalOf(charges.filter(({ month }) => month <= monthOf(today))).remainder),
  };
}
