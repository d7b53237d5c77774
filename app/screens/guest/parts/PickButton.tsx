import type { Branch } from '@kp/contract/api/catalogue';
import { togglePick, type Offer } from '@kp/contract/rules/offers';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import type { Tone } from '../../../config/tokens';
import { useFormat } from '../../../i18n';
import { useCostWords } from '../../../i18n/words/catalogueCost';
import { useBrowsing } from '../../../stores/browsing';

export type OfferProps<Item = Offer> = { item: Item; branch: Branch };

export function usePick({ item, branch }: OfferProps) {
  const picked = useBrowsing((browsing) => browsing.pickedIds.includes(item.id));
  const toggle = () =>
    useBrowsing.setState(({ pickedIds }) => ({
      pickedIds: togglePick(branch, pickedIds, item.id),
    }));
  return [picked, toggle] as const;
}

/** Counts an offer into the month's cost. */
export default function PickButton({ tone, ...offer }: OfferProps & { tone?: Tone }) {
  const t = useCostWords();
  const name = useFormat().text(offer.item.title);
  const [picked, toggle] = usePick(offer);
  return (
    <Touchable
      role="checkbox"
      aria-checked={picked}
      aria-label={t('pick', { name })}
      onPress={toggle}
      className="h-11 w-11 items-center justify-center"
    >
      <Icon
        name={picked ? 'check-circle' : 'plus-circle-outline'}
        size={30}
        tone={tone ?? (picked ? 'green' : 'soft')}
      />
    </Touchable>
  );
}
