import type { Branch } from '@kp/contract/api/catalogue';
import { factsOf, type Wishes } from '@kp/contract/rules/offers';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import Card from '../../../components/Card';
import Pill from '../../../components/Pill';
import Text from '../../../components/Text';
import { useFormat } from '../../../i18n';
import { useCatalogueWords } from '../../../i18n/words/catalogue';
import { dotted, languageCodes, useWording } from '../../common/catalogue/useWording';
import BranchPicture from './BranchPicture';
import { OpeningPill, PlacesPill } from './marks';
import SaveButton from './SaveButton';

export default memo(function BranchCard({ branch, ...wishes }: { branch: Branch } & Wishes) {
  const t = useCatalogueWords();
  const format = useFormat();
  const wording = useWording();
  const navigation = useNavigation();
  const facts = factsOf(branch, wishes);
  return (
    <View className="grow">
      <Card
        flush
        className="grow"
        onPress={() => navigation.navigate('BranchDetail', { id: branch.id })}
      >
        <View className="aspect-[2.1]">
          <BranchPicture photo={branch.photos[0]} size="card" />
        </View>
        <View className="gap-2.5 p-3.5">
          <View className="flex-row items-start gap-3">
            <View className="flex-1 gap-0.5">
              <Text variant="subheading" numberOfLines={3}>
                {format.text(branch.name)}
              </Text>
              <Text variant="caption" numberOfLines={3}>
                {dotted(format.text(branch.district), facts.ages && wording.ages(facts.ages))}
              </Text>
            </View>
            {facts.lowestFee && (
              <View className="max-w-[50%] items-end">
                <Text variant="caption">{t('monthlyFrom')}</Text>
                <Text variant="subheading">{format.money(facts.lowestFee)}</Text>
              </View>
            )}
          </View>
          <View className="flex-row flex-wrap gap-1.5">
            {facts.languages.length > 0 && (
              <Pill hue="blue" icon="translate" label={languageCodes(facts.languages)} />
            )}
            {facts.courses.length > 0 && (
              <Pill hue="violet" label={t('courseCount', { count: facts.courses.length })} />
            )}
            {facts.places && <PlacesPill places={facts.places} />}
          </View>
        </View>
        <View className="absolute left-3 right-16 top-3">
          <OpeningPill branch={branch} />
        </View>
      </Card>
      <View className="absolute right-2.5 top-2.5">
        <SaveButton branch={branch} />
      </View>
    </View>
  );
});
