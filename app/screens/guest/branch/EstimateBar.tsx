import type { Branch } from '@kp/contract/api/catalogue';
import { estimateOf, type Estimate, type Offer } from '@kp/contract/rules/offers';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import Gradient from '../../../components/Gradient';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { useFormat } from '../../../i18n';
import { useCatalogueWords } from '../../../i18n/words/catalogue';
import { useCostWords } from '../../../i18n/words/catalogueCost';
import { useBrowsing } from '../../../stores/browsing';
import { lookOf } from '../../common/catalogue/looks';
import { useWording } from '../../common/catalogue/useWording';
import PickButton from '../parts/PickButton';
import { useAsk } from './useAsk';

export const useEstimate = (branch: Branch) =>
  estimateOf(
    branch,
    useBrowsing((browsing) => browsing.pickedIds),
  );

function Lines({ heading, offers, branch }: { heading?: string; offers: Offer[]; branch: Branch }) {
  const format = useFormat();
  const wording = useWording();
  if (offers.length === 0) return null;
  return (
    <>
      {heading && <Text variant="eyebrow">{heading}</Text>}
      <RowGroup>
        {offers.map((offer) => (
          <Row
            key={offer.id}
            {...lookOf(offer)}
            title={format.text(offer.title)}
            subtitle={wording.price(offer)}
            action={<PickButton item={offer} branch={branch} />}
          />
        ))}
      </RowGroup>
    </>
  );
}

/** The running total of what is ticked. It opens into the sum, line by line. */
export default function EstimateBar({ branch, estimate }: { branch: Branch; estimate: Estimate }) {
  const t = useCostWords();
  const words = useCatalogueWords();
  const format = useFormat();
  const ask = useAsk(branch, estimate);
  const [open, setOpen] = useState(false);
  const { chosen, monthly, total } = estimate;
  const left = chosen.length - monthly.length;
  const handleClear = () =>
    useBrowsing.setState(({ pickedIds }) => ({
      pickedIds: pickedIds.filter((id) => !chosen.some((offer) => offer.id === id)),
    }));
  return (
    <>
      <Gradient hue="green" className="flex-row items-center gap-2 px-3 py-2.5">
        <Touchable
          aria-expanded={open}
          className="min-h-11 flex-1 justify-center"
          onPress={() => setOpen(true)}
        >
          <View className="flex-row items-center gap-1">
            <Text variant="caption" tone="white" numberOfLines={1} className="shrink">
              {(total ? monthly : chosen).map((offer) => format.text(offer.title)).join(' + ')}
            </Text>
            <Icon name="chevron-up" size={18} tone="white" />
          </View>
          <Text variant="subheading" tone="white" aria-live="polite">
            {total ? words('month', { price: format.money(total) }) : t('noMonthly')}
          </Text>
          {total && left > 0 && (
            <Text variant="small" tone="white">
              {t('extras', { count: left })}
            </Text>
          )}
        </Touchable>
        <Button
          {...ask}
          compact
          variant="white"
          hue="green"
          label={t('ask')}
          spokenLabel={`${t('ask')}. ${ask.label}`}
        />
      </Gradient>
      <Sheet
        visible={open}
        title={t('estimate')}
        subtitle={format.text(branch.name)}
        onClose={() => setOpen(false)}
        footer={
          <>
            <Button {...ask} hue="green" icon="send" />
            <Button variant="ghost" label={t('startOver')} onPress={handleClear} />
          </>
        }
      >
        <Lines branch={branch} offers={monthly} />
        {total && (
          <View
            accessible
            className="flex-row flex-wrap items-center justify-between rounded-2xl bg-green-tint p-3.5"
          >
            <Text variant="label" tone="green">
              {t('total')}
            </Text>
            <Text variant="heading" tone="green">
              {format.money(total)}
            </Text>
          </View>
        )}
        <Lines branch={branch} heading={t('apart')} offers={estimate.apart} />
        <Lines branch={branch} heading={t('unpriced')} offers={estimate.unpriced} />
      </Sheet>
    </>
  );
}
