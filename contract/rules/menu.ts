import { pickText, type Translated } from './language';

export const MEALS = ['breakfast', 'lunch', 'snack'] as const;
export type Meal = (typeof MEALS)[number];
export type MenuMeal = { meal: Meal; items: Translated };

/** The meals that name a dish, in the order of the day. */
export const servedMeals = (meals: readonly MenuMeal[]) =>
  MEALS.flatMap((meal) =>
    meals.filter((entry) => entry.meal === meal && pickText(entry.items, 'az') !== ''),
  );
