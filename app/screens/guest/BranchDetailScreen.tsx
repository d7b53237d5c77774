import type { Branch } from '@kp/contract/api/catalogue';
import { callUrl } from '@kp/contract/rules/contacts';
import { View } from 'react-native';
import BelowTheFold from '../../components/BelowTheFold';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import PageHeader from '../../components/PageHeader';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import SectionHeading from '../../components/SectionHeading';
import Text from '../../components/Text';
import { useFormat } from '../../i18n';
import { useCatalogueWords } from '../../i18n/words/catalogue';
import { useShellWords } from '../../i18n/words/shell';
import { mapsUrl } from '../../services/handOver';
import type { ScreenProps } from '../common/routing';
import BranchOffers from './branch/BranchOffers';
import Gallery from './branch/Gallery';
import HoursRow from './branch/HoursRow';
import { LinkRow, PhoneRow } from './parts/contactRows';
import DetailPage from './parts/DetailPage';
import { copyText, opening, publicUrl, shareText } from './parts/outside';

function BranchView({ branch }: { branch: Branch }) {
  const t = useCatalogueWords();
  const tabs = useShellWords();
  const format = useFormat();
  const name = format.text(branch.name);
  const description = format.text(branch.description);
  const map = mapsUrl(branch.address);
  const handleShare = () => shareText(`${name}\n${publicUrl('branches', branch.id)}`);
  return (
    <>
      <Gallery branch={branch} />
      <PageHeader eyebrow={format.text(branch.district)} title={name} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          className="grow"
          icon="phone"
          label={t('call')}
          {...opening(callUrl(branch.phone))}
        />
        {map && (
          <Button
            compact
            className="grow"
            variant="secondary"
            icon="directions"
            label={t('route')}
            {...opening(map)}
          />
        )}
        <Button
          compact
          className="grow"
          variant="secondary"
          icon="share-variant"
          label={t('share')}
          onPress={handleShare}
        />
      </View>
      {description ? <Text tone="soft">{description}</Text> : null}
      <RowGroup>
        <Row
          icon="map-marker"
          hue="red"
          title={branch.address}
          subtitle={t('copyAddress')}
          trailing={<Icon name="content-copy" size={18} tone="muted" />}
          onPress={() => copyText(branch.address)}
        />
        <HoursRow branch={branch} />
        <PhoneRow phone={branch.phone} />
      </RowGroup>
      <BelowTheFold>
        <BranchOffers branch={branch} />
        {branch.links.length > 0 && (
          <>
            <SectionHeading title={tabs('Contacts')} />
            <RowGroup>
              {branch.links.map((link) => (
                <LinkRow key={link.url} link={link} />
              ))}
            </RowGroup>
          </>
        )}
      </BelowTheFold>
    </>
  );
}

export default function BranchDetailScreen({ route }: ScreenProps<'BranchDetail'>) {
  return (
    <DetailPage id={route.params.id} among={(branch) => [branch]}>
      {(branch) => <BranchView key={branch.id} branch={branch} />}
    </DetailPage>
  );
}
