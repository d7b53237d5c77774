import { MOODS, PORTIONS, TOILET_KINDS } from '@kp/contract/rules/care';
import { CARE_TERMS } from '@kp/contract/rules/careWords';
import { MEALS } from '@kp/contract/rules/menu';
import type { Format } from '../../../i18n';

const CHOICES = { meals: MEALS, meal: PORTIONS, mood: MOODS, toilet: TOILET_KINDS };

/** The meals of a day, or what can be chosen for one type of entry. */
export const optionsOf = <Kind extends keyof typeof CHOICES>(kind: Kind, format: Format) =>
  CHOICES[kind].map((value: (typeof CHOICES)[Kind][number]) => ({
    value,
    label: format.text(CARE_TERMS[value]),
  }));
