import type { MenuMeal } from '@kp/contract/rules/menu';
import type { CalendarDate } from '@kp/contract/rules/time';

export interface MenusTables {
  /** Meals are in the order of the day, and none is blank. A day without any has no row. */
  menuDays: { branchId: string; date: CalendarDate; meals: MenuMeal[] };
}
