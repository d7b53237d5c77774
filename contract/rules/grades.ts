export const GRADE_VALUES = [1, 2, 3, 4, 5] as const;
export type GradeValue = (typeof GRADE_VALUES)[number];
export const GRADE_COMMENT_LIMIT = 500;
const CHART_POINTS = { least: 2, most: 12 };

/** The newest grades, oldest first, or null when they are too few to draw a line. */
export const chartPoints = <Grade>(newestFirst: readonly Grade[]) =>
  newestFirst.length < CHART_POINTS.least
    ? null
    : newestFirst.slice(0, CHART_POINTS.most).reverse();
