// Ages are months. A range runs until the birthday after its upper end.

export type AgeRange = { ageMin: number; ageMax: number };
export type Fit = { kind: 'fits' } | { kind: 'later'; months: number } | { kind: 'outgrown' };

export function fitOf({ ageMin, ageMax }: AgeRange, age: number): Fit {
  if (age < ageMin) return { kind: 'later', months: ageMin - age };
  return Math.floor(age / 12) > Math.floor(ageMax / 12) ? { kind: 'outgrown' } : { kind: 'fits' };
}

/** Everything fits while no age is known. */
export const fitsAge = (range: AgeRange, age: number | null) =>
  age === null || fitOf(range, age).kind === 'fits';

/** What fits first, then what comes soonest, then what is outgrown. Otherwise the order is kept. */
export function byFit<Range extends AgeRange>(ranges: readonly Range[], age: number | null) {
  const waitFor = (range: Range) => {
    const fit = fitOf(range, age ?? range.ageMin);
    return fit.kind === 'later' ? fit.months : fit.kind === 'fits' ? 0 : Number.MAX_SAFE_INTEGER;
  };
  return [...ranges].sort((a, b) => waitFor(a) - waitFor(b));
}

export const spanOf = (ranges: readonly AgeRange[]): AgeRange | null =>
  ranges.length === 0
    ? null
    : {
        ageMin: Math.min(...ranges.map((range) => range.ageMin)),
        ageMax: Math.max(...ranges.map((range) => range.ageMax)),
      };

/** `2`, `2½` or `½`. */
export const formatYears = (months: number) =>
  months % 12 === 0 ? String(months / 12) : `${Math.floor(months / 12) || ''}½`;

/** `1½–3`, or `5` when both ends are the same. */
export const formatYearRange = ({ ageMin, ageMax }: AgeRange) =>
  [...new Set([ageMin, ageMax])].map(formatYears).join('–');
