import { formatDay } from '@kp/contract/rules/dateWords';
import { fillTemplate, inEveryLanguage, type Language } from '@kp/contract/rules/language';
import type { ChildAlert } from '../../live/change';
import type { NamedChild } from '../care/dayWrites';
import type { StoredDay } from './reads';

const TITLES = {
  arrival: {
    az: '{name}: gəliş {time}',
    en: '{name} arrived at {time}',
    ru: '{name}: приход в {time}',
  },
  departure: {
    az: '{name}: gediş {time}',
    en: '{name} went home at {time}',
    ru: '{name}: уход домой в {time}',
  },
  present: { az: '{name} bağçaya gəlib', en: '{name} is marked present', ru: '{name} в саду' },
  absent: {
    az: '{name} bağçaya gəlməyib',
    en: '{name} is marked absent',
    ru: '{name} отсутствует',
  },
  excused: {
    az: '{name}: üzrlü qayıb',
    en: '{name}: absence excused',
    ru: '{name}: пропуск по уважительной причине',
  },
} satisfies Record<string, Record<Language, string>>;

const PICKED_UP = {
  az: '{day}. {person} götürüb.',
  en: '{day}. Picked up by {person}.',
  ru: '{day}. С кем: {person}.',
};

export type Fact = ChildAlert & { key: string };

/** All that a record tells the parents, one alert for each arrival and departure. */
export function factsOf(child: NamedChild, day: StoredDay | null): Fact[] {
  if (!day) return [];
  const fact = (
    what: keyof typeof TITLES,
    of: string,
    time = '',
    person?: string | null,
  ): Fact => ({
    kind: 'attendance',
    childId: child.id,
    targetRef: `day:${day.date}`,
    key: `${what}:${of}`,
    title: inEveryLanguage((language) =>
      fillTemplate(TITLES[what][language], { name: child.firstName, time }),
    ),
    body: inEveryLanguage((language) => {
      const date = formatDay(day.date, language);
      return person ? fillTemplate(PICKED_UP[language], { day: date, person }) : date;
    }),
  });
  if (day.visits.length === 0) return [fact(day.status, day.id)];
  return day.visits.flatMap(({ id, arrivedAt, leftAt, pickedUpBy }) => [
    fact('arrival', id, arrivedAt),
    ...(leftAt ? [fact('departure', id, leftAt, pickedUpBy)] : []),
  ]);
}
