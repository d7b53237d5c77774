import type { Branch } from '@kp/contract/api/catalogue';
import { askRouteOf } from '@kp/contract/rules/contacts';
import type { Estimate, Offer } from '@kp/contract/rules/offers';
import { useFormat } from '../../../i18n';
import { useCostWords } from '../../../i18n/words/catalogueCost';
import { useFindingWords } from '../../../i18n/words/catalogueFinding';
import { useChildAge } from '../../../stores/browsing';
import { useWording } from '../../common/catalogue/useWording';
import { opening, shareText } from '../parts/outside';

/** A button's props that hand the choice, as a ready message, to whatever reaches the branch. */
export function useAsk(branch: Branch, { monthly, total, apart, unpriced }: Estimate) {
  const t = useCostWords();
  const finding = useFindingWords();
  const format = useFormat();
  const wording = useWording();
  const age = useChildAge();
  const priced = (offer: Offer) => `• ${format.text(offer.title)}: ${wording.price(offer)}`;
  const message = [
    t('askGreeting', { branch: format.text(branch.name) }),
    age !== null && finding('childAgeIs', { age: format.age(age) }),
    ...monthly.map(priced),
    total && `${t('total')}: ${format.money(total)}`,
    ...apart.map(priced),
    ...unpriced.map((offer) => `• ${t('askCost', { name: format.text(offer.title) })}`),
    t('askClosing'),
  ]
    .filter(Boolean)
    .join('\n');
  const route = askRouteOf(branch, message);
  return route
    ? { label: t(`askBy_${route.channel}`), ...opening(route.url) }
    : { label: t('askByShare'), onPress: () => void shareText(message) };
}
