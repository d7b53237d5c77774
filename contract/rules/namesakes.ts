import { formatDateDigits } from './dateWords';
import { nameKey } from './nameKey';
import { fullName } from './names';
import type { CalendarDate } from './time';

type Named = { firstName: string; lastName: string };
type Listed = Named & { namesakeBirthDate?: CalendarDate };

/** Passes a date of birth on only for a child who shares a name with another in the list. */
export function markNamesakes<Child extends Named & { birthDate: CalendarDate }>(
  children: readonly Child[],
) {
  const keys = children.map((child) => nameKey(fullName(child)));
  const shared = keys.map((key) => keys.indexOf(key) !== keys.lastIndexOf(key));
  return children.map(({ birthDate, ...child }, index) => ({
    ...child,
    namesakeBirthDate: shared[index] ? birthDate : undefined,
  }));
}

/** "Aylin Əliyeva", or "Aylin Əliyeva (15.06.2021)" beside a namesake. */
export const listedName = (child: Listed) =>
  child.namesakeBirthDate
    ? `${fullName(child)} (${formatDateDigits(child.namesakeBirthDate)})`
    : fullName(child);

/** The first name alone, unless that would fit another of these children too. */
export function briefName(child: Listed, among: readonly Named[]) {
  const alike = among.filter(({ firstName }) => nameKey(firstName) === nameKey(child.firstName));
  return child.namesakeBirthDate || alike.length > 1 ? listedName(child) : child.firstName;
}
