import type { Branch, Course } from '@kp/contract/api/catalogue';
import { fitOf, type AgeRange } from '@kp/contract/rules/ages';
import { openingAt } from '@kp/contract/rules/openingHours';
import Pill from '../../../components/Pill';
import { useNow } from '../../../i18n';
import { useCatalogueWords } from '../../../i18n/words/catalogue';
import { useChildAge } from '../../../stores/browsing';
import { useWording } from '../../common/catalogue/useWording';

const FIT_LOOKS = {
  fits: { hue: 'green', icon: 'check' },
  later: { hue: 'amber', icon: 'timer-sand' },
  outgrown: { hue: 'gray', icon: 'close' },
} as const;

/** Whether a branch is open and until when, renewed each minute. */
export function useOpening(branch: Branch) {
  const now = useNow();
  const opening = openingAt(branch, now);
  return {
    label: useWording().opening(opening, now.date),
    hue: opening.open ? ('green' as const) : ('gray' as const),
  };
}

export function OpeningPill({ branch }: { branch: Branch }) {
  return <Pill {...useOpening(branch)} icon="clock-outline" />;
}

/** Nothing until the child's age is known. */
export function FitPill({ range }: { range: AgeRange }) {
  const age = useChildAge();
  const wording = useWording();
  return age === null ? null : (
    <Pill label={wording.fit(range, age)} {...FIT_LOOKS[fitOf(range, age).kind]} />
  );
}

export function PlacesPill({ places }: { places: Course['places'] }) {
  const t = useCatalogueWords();
  return <Pill label={t(places)} hue={places === 'open' ? 'green' : 'amber'} />;
}
