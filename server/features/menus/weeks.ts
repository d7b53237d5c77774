import type { MenuWeek } from '@kp/contract/api/menus';
import type { MenuMeal } from '@kp/contract/rules/menu';
import {
  datesFrom,
  mondayOf,
  shiftDate,
  weekdayOf,
  type CalendarDate,
} from '@kp/contract/rules/time';
import type { Db } from '../../db/tables/index';
import { Problem } from '../../platform/errors';

export async function readWeek(db: Db, branchId: string, date: CalendarDate): Promise<MenuWeek> {
  const dates = datesFrom(mondayOf(date), 7);
  const [{ hours }, menus, closed] = await Promise.all([
    db.selectFrom('branches').select('hours').where('id', '=', branchId).executeTakeFirstOrThrow(),
    db
      .selectFrom('menuDays')
      .selectAll()
      .where('branchId', '=', branchId)
      .where('date', 'in', dates)
      .execute(),
    db
      .selectFrom('closedDays')
      .select('date')
      .where('branchId', '=', branchId)
      .where('date', 'in', dates)
      .execute(),
  ]);
  return {
    days: dates.map((day) => ({
      date: day,
      meals: menus.find((menu) => menu.date === day)?.meals ?? [],
      open: Boolean(hours[weekdayOf(day)]) && !closed.some((closure) => closure.date === day),
    })),
  };
}

export async function saveDay(db: Db, branchId: string, date: CalendarDate, meals: MenuMeal[]) {
  if (meals.length === 0) {
    await db
      .deleteFrom('menuDays')
      .where((eb) => eb.and({ branchId, date }))
      .execute();
    return;
  }
  await db
    .insertInto('menuDays')
    .values({ branchId, date, meals })
    .onConflict((conflict) =>
      conflict
        .columns(['branchId', 'date'])
        .doUpdateSet(({ ref }) => ({ meals: ref('excluded.meals') })),
    )
    .execute();
}

/** Never overwrites a day, so copying cannot lose what was typed. */
export async function copyLastWeek(db: Db, branchId: string, date: CalendarDate) {
  const latest = await db
    .selectFrom('menuDays')
    .select('date')
    .where('branchId', '=', branchId)
    .where('date', '<', mondayOf(date))
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!latest) throw new Problem('menu_none_earlier');

  const source = await readWeek(db, branchId, latest.date);
  const earlier = await readWeek(db, branchId, shiftDate(latest.date, -7));
  const target = await readWeek(db, branchId, date);
  const rows = target.days.flatMap((day, weekday) => {
    // A holiday in the last week would otherwise leave a gap in this one.
    const last = source.days[weekday];
    const meals = (last?.open || last?.meals.length ? last : earlier.days[weekday])?.meals ?? [];
    return day.open && meals.length > 0 ? [{ branchId, date: day.date, meals }] : [];
  });
  const copied = rows.length
    ? await db
        .insertInto('menuDays')
        .values(rows)
        .onConflict((conflict) => conflict.doNothing())
        .returning('date')
        .execute()
    : [];
  return { copiedFrom: mondayOf(latest.date), copiedDays: copied.length };
}
