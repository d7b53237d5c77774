import type { Branch, Course, Service } from '../api/catalogue';
import { fitsAge, spanOf } from './ages';
import { TEACHING_LANGUAGES, type TeachingLanguage } from './catalogue';
import { LANGUAGES, pickText, type Translated } from './language';
import { fromQepik, toQepik, type Money } from './money';

/** A programme, a course or a service. */
export type Offer = Course | Service;

export const isCourse = (offer: Offer): offer is Course => 'kind' in offer;
export const priceOf = (offer: Offer) => (isCourse(offer) ? offer.monthlyPrice : offer.price);
export const unitOf = (offer: Offer) => (isCourse(offer) ? 'month' : offer.unit);

export const programmesOf = (branch: Branch) =>
  branch.courses.filter((course) => course.kind === 'programme');
export const coursesOf = (branch: Branch) =>
  branch.courses.filter((course) => course.kind === 'course');

/** What a child joins a branch for: its programmes, or its courses where it has none. */
export function mainOffersOf(branch: Branch) {
  const programmes = programmesOf(branch);
  return programmes.length > 0 ? programmes : branch.courses;
}

export type Wishes = { age: number | null; language?: TeachingLanguage | null };

export const suits = (course: Course, { age, language }: Wishes) =>
  fitsAge(course, age) && (!language || course.languages.includes(language));

export const languagesOf = (courses: readonly Course[]) =>
  TEACHING_LANGUAGES.filter((language) =>
    courses.some((course) => course.languages.includes(language)),
  );

export function lowestPrice(offers: readonly Offer[]): Money | null {
  const prices = offers.map(priceOf).filter((price) => price !== null);
  return prices.length > 0 ? fromQepik(Math.min(...prices.map(toQepik))) : null;
}

/** A branch at a glance. The fee and the places are those of the programmes that suit. */
export function factsOf(branch: Branch, wishes: Wishes = { age: null }) {
  const main = mainOffersOf(branch);
  const suitable = main.filter((course) => suits(course, wishes));
  const hasPlaces = suitable.some((course) => course.places === 'open');
  return {
    ages: spanOf(main),
    languages: languagesOf(main),
    suitable,
    lowestFee: lowestPrice(suitable),
    places: suitable.length === 0 ? null : hasPlaces ? ('open' as const) : ('waiting' as const),
    courses: coursesOf(branch).filter((course) => fitsAge(course, wishes.age)),
  };
}

/** Ticks or unticks an offer. A child attends one programme, so a second replaces the first. */
export function togglePick(branch: Branch, picked: readonly string[], id: string) {
  if (picked.includes(id)) return picked.filter((other) => other !== id);
  const programmeIds = programmesOf(branch).map((programme) => programme.id);
  const replaced = programmeIds.includes(id) ? programmeIds : [];
  return [...picked.filter((other) => !replaced.includes(other)), id];
}

/** What a month costs. Other units stand apart, and what has no price is never counted as zero. */
export function estimateOf(branch: Branch, picked: readonly string[]) {
  const chosen = [...programmesOf(branch), ...coursesOf(branch), ...branch.services].filter(
    (offer) => picked.includes(offer.id),
  );
  const priced = chosen.filter((offer) => priceOf(offer) !== null);
  const monthly = priced.filter((offer) => unitOf(offer) === 'month');
  const qepik = monthly.reduce((sum, offer) => sum + toQepik(priceOf(offer) ?? '0'), 0);
  return {
    chosen,
    monthly,
    total: monthly.length > 0 ? fromQepik(qepik) : null,
    apart: priced.filter((offer) => !monthly.includes(offer)),
    unpriced: chosen.filter((offer) => !priced.includes(offer)),
  };
}

export type Estimate = ReturnType<typeof estimateOf>;

/** The languages in which some written text is still missing. */
export const missingLanguages = (texts: readonly Translated[]) =>
  LANGUAGES.filter((language) =>
    texts.some((text) => pickText(text, language) && !text[language]?.trim()),
  );
