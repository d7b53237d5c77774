import type { Branch, Course, Service } from '../api/catalogue';
import { byFit, fitsAge } from './ages';
import { pickText, type Translated } from './language';
import { toQepik } from './money';
import { mainOffersOf, suits, type Wishes } from './offers';
import { openingAt } from './openingHours';
import { foldForSearch, searchWords } from './search';
import type { LocalTime } from './time';

const spellingsOf = (text: Translated) => Object.values(text).join(' ');

/** A few letters must start a word; more may stand anywhere in one. */
const needlesOf = (typed: string) =>
  searchWords(typed).map((word) => (word.length < 4 ? ` ${word}` : word));

/** Folding is the slow part of a search, so each record is folded once. */
const foldedTexts = new WeakMap<object, string>();

function foldedOf(record: Branch | Course | Service) {
  const folded =
    foldedTexts.get(record) ??
    ' ' +
      foldForSearch(
        'title' in record
          ? spellingsOf(record.title)
          : [spellingsOf(record.name), spellingsOf(record.district), record.address].join(' '),
      );
  foldedTexts.set(record, folded);
  return folded;
}

/** "chess yasamal" finds a course by its title and its branch; the branch's name alone does not. */
function offerMatches(offer: Course | Service, branch: Branch, words: string[]) {
  const own = foldedOf(offer);
  const others = words.filter((word) => !own.includes(word));
  return others.length < words.length && others.every((word) => foldedOf(branch).includes(word));
}

/** Branches that spell a district differently still share it. */
export const districtKeyOf = (branch: Branch) => foldForSearch(pickText(branch.district, 'az'));

export type Placed<Item> = { item: Item; branch: Branch };

export type BranchFilters = Required<Wishes> & { district: string | null; openNow: boolean | null };

export function filterBranches(
  branches: readonly Branch[],
  filters: BranchFilters,
  now: LocalTime,
) {
  const hasWishes = filters.age !== null || filters.language !== null;
  return branches.filter(
    (branch) =>
      (filters.district === null || districtKeyOf(branch) === filters.district) &&
      (!filters.openNow || openingAt(branch, now).open) &&
      (!hasWishes || mainOffersOf(branch).some((course) => suits(course, filters))),
  );
}

function placed<Item>(
  branches: readonly Branch[],
  itemsOf: (branch: Branch) => Item[],
): Placed<Item>[] {
  return branches.flatMap((branch) => itemsOf(branch).map((item) => ({ item, branch })));
}

/** Looks in all three languages at once. Without words, every branch matches and nothing else. */
export function searchCatalogue(
  branches: readonly Branch[],
  typed: string,
  age: number | null = null,
) {
  const words = needlesOf(typed);
  const matching = <Offer extends Course | Service>(offers: Offer[], branch: Branch) =>
    words.length === 0 ? [] : offers.filter((offer) => offerMatches(offer, branch, words));
  const courses = placed(branches, (branch) => matching(branch.courses, branch));
  const order = byFit(
    courses.map((found) => ({ ageMin: found.item.ageMin, ageMax: found.item.ageMax, found })),
    age,
  );
  return {
    branches: branches.filter((branch) => words.every((word) => foldedOf(branch).includes(word))),
    courses: order.map(({ found }) => found),
    services: placed(branches, (branch) => matching(branch.services, branch)),
  };
}

export type CourseFilters = {
  age: number | null;
  branchId: string | null;
  maxManats: number | null;
};

export function findCourses(
  branches: readonly Branch[],
  typed: string,
  { age, branchId, maxManats }: CourseFilters,
) {
  const words = needlesOf(typed);
  const isAffordable = ({ monthlyPrice }: Course) =>
    maxManats === null || (monthlyPrice !== null && toQepik(monthlyPrice) <= maxManats * 100);
  return placed(
    branches.filter((branch) => branchId === null || branch.id === branchId),
    (branch) =>
      branch.courses.filter(
        (course) =>
          course.kind === 'course' &&
          fitsAge(course, age) &&
          isAffordable(course) &&
          words.every((word) => foldedOf(course).includes(word) || foldedOf(branch).includes(word)),
      ),
  );
}

/** The filters that, dropped alone, would bring results back, the most helpful first. */
export function filtersToLoosen<Filters extends object>(
  filters: Filters,
  countWith: (filters: Filters) => number,
) {
  return (Object.keys(filters) as (keyof Filters)[])
    .filter((name) => filters[name] !== null)
    .map((name) => ({ name, count: countWith({ ...filters, [name]: null }) }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
}

/** Round prices to filter by, from the cheapest course to just under the dearest. */
export function priceSteps(courses: readonly Course[]) {
  const manats = courses.flatMap(({ monthlyPrice }) =>
    monthlyPrice === null ? [] : [Number(monthlyPrice)],
  );
  const [lowest, highest] = [Math.min(...manats), Math.max(...manats)];
  return [0, 25, 50, 60, 75, 100, 150, 200, 300, 500].filter(
    (step) => step >= lowest && step < highest,
  );
}
