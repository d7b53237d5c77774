import { z } from 'zod';
import { MEALS } from '../rules/menu';
import { defineRoutes } from './route';
import { calendarDate, dateOut, id, optionalTranslated, translatedOut } from './values';

export const DISHES_LIMIT = 300;

const meal = z.enum(MEALS);

export const menuDayBody = z.object({
  meals: z
    .array(z.object({ meal, items: optionalTranslated(DISHES_LIMIT) }))
    .max(MEALS.length)
    .refine((meals) => new Set(meals.map((one) => one.meal)).size === meals.length, 'meal_twice'),
});

export const menuDayOut = z.object({
  date: dateOut,
  meals: z.array(z.object({ meal, items: translatedOut })),
});
export type MenuDay = z.infer<typeof menuDayOut>;

/** All seven days, Monday first. */
const menuWeekOut = z.object({
  days: z.array(menuDayOut.extend({ open: z.boolean() })),
});
export type MenuWeek = z.infer<typeof menuWeekOut>;

const params = z.object({ id, date: calendarDate });

export const menusRoutes = defineRoutes({
  'GET /branches/:id/menu-weeks/:date': {
    summary: 'A branch’s menu for the week that holds a date',
    params,
    reply: menuWeekOut,
  },
  'POST /branches/:id/menu-weeks/:date/copy': {
    summary: 'Fill the week’s empty open days from the last week that has a menu',
    params,
    reply: z.object({ copiedFrom: dateOut, copiedDays: z.number() }),
  },
  'PUT /branches/:id/menus/:date': {
    summary: 'Set a day’s menu; blank meals are dropped',
    params,
    body: menuDayBody,
    reply: menuDayOut,
  },
});
