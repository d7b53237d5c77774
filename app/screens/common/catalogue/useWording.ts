import type { Branch, Course } from '@kp/contract/api/catalogue';
import { fitOf, formatYearRange, type AgeRange } from '@kp/contract/rules/ages';
import type { TeachingLanguage } from '@kp/contract/rules/catalogue';
import { priceOf, unitOf, type Offer } from '@kp/contract/rules/offers';
import { weeklyRuns, type Opening } from '@kp/contract/rules/openingHours';
import { daysBetween, type CalendarDate } from '@kp/contract/rules/time';
import { useFormat } from '../../../i18n';
import { useCatalogueWords } from '../../../i18n/words/catalogue';

export const dotted = (...parts: (string | null | undefined | false)[]) =>
  parts.filter(Boolean).join(' · ');

export const languageCodes = (languages: TeachingLanguage[]) => dotted(...languages).toUpperCase();

const spanning = (first: string, last: string) => (first === last ? first : `${first}–${last}`);

/** The catalogue's values as sentences in the reader's language. */
export function useWording() {
  const t = useCatalogueWords();
  const format = useFormat();

  const ages = (range: AgeRange) =>
    t(range.ageMin === range.ageMax ? 'oneAge' : 'ages', {
      count: range.ageMax / 12,
      range: formatYearRange(range),
    });
  const languages = (codes: TeachingLanguage[]) => codes.map((code) => t(code)).join(', ');

  return {
    ages,
    languages,
    /** `₼90.00 a month`, or what to do when there is no price. */
    price(offer: Offer) {
      const price = priceOf(offer);
      return price === null ? t('askPrice') : t(unitOf(offer), { price: format.money(price) });
    },
    summary: (course: Course) =>
      dotted(
        ages(course),
        course.dayLength && t(course.dayLength),
        languageCodes(course.languages),
      ),
    fit(range: AgeRange, age: number) {
      const fit = fitOf(range, age);
      if (fit.kind !== 'later') return t(fit.kind);
      return fit.months < 24
        ? t('inMonths', { count: fit.months })
        : t('inYears', { count: Math.round(fit.months / 12) });
    },
    opening(opening: Opening, today: CalendarDate) {
      if (opening.open) return t('openUntil', { time: opening.until });
      if (!opening.next) return t('closed');
      const { date, time } = opening.next;
      const ahead = daysBetween(today, date);
      if (ahead < 2) return t(ahead === 0 ? 'opensToday' : 'opensTomorrow', { time });
      return t('opensOn', {
        day: ahead < 7 ? format.weekday(date, 'short') : format.day(date),
        time,
      });
    },
    /** `Mon–Fri 08:00–19:00`, once for each run of days. */
    week: (hours: Branch['hours']) =>
      weeklyRuns(hours).map(
        ({ from, to, opens, closes }) =>
          `${spanning(format.weekday(from, 'short'), format.weekday(to, 'short'))} ${opens}–${closes}`,
      ),
    days: ({ from, to }: { from: CalendarDate; to: CalendarDate }) =>
      from === to ? format.relativeDay(from) : `${format.day(from)} – ${format.day(to)}`,
  };
}

export type Wording = ReturnType<typeof useWording>;
