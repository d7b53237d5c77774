import type { Branch } from '@kp/contract/api/catalogue';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import CheckboxRow from '../../components/CheckboxRow';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import EmptyState from '../../components/EmptyState';
import OptionSheet from '../../components/OptionSheet';
import { toast } from '../../components/overlays';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import Pill from '../../components/Pill';
import QueryView from '../../components/QueryView';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useFormat } from '../../i18n';
import { useCostWords } from '../../i18n/words/catalogueCost';
import { useFindingWords } from '../../i18n/words/catalogueFinding';
import { useKitWords } from '../../i18n/words/kit';
import { useCatalogue } from '../../queries/catalogue';
import { useChildAge } from '../../stores/browsing';
import { useBack, type Routes, type ScreenProps } from '../common/routing';
import AgeChip from './parts/AgeChip';
import BranchPicture from './parts/BranchPicture';
import { useComparison } from './parts/useComparison';

const MOST = 3;

function ColumnHeads({ branches }: { branches: Branch[] }) {
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-2">
      {branches.map(({ id, name, photos }) => (
        <Touchable
          key={id}
          className="flex-1 gap-1"
          onPress={() => navigation.navigate('BranchDetail', { id })}
        >
          <View className="h-14 overflow-hidden rounded-xl">
            <BranchPicture photo={photos[0]} size="thumb" />
          </View>
          <Text variant="caption" weight="black" tone="ink" numberOfLines={2}>
            {format.text(name)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

/** An entry of several lines is named by its first. */
function Entry({ text }: { text: string }) {
  const [name, ...rest] = text.split('\n');
  if (rest.length === 0) return text;
  return (
    <>
      <Text variant="caption" weight="bold" tone="ink">
        {name}
      </Text>
      {`\n${rest.join('\n')}`}
    </>
  );
}

function Comparison({ branches }: { branches: Branch[] }) {
  const t = useCostWords();
  const format = useFormat();
  return useComparison(branches, useChildAge()).map(({ title, cells }, place) => (
    <View key={title} className="gap-1.5 border-t border-line pt-2.5">
      <Text variant="eyebrow" level={2}>
        {title}
      </Text>
      <View className="flex-row gap-2">
        {cells.map(({ lines, best }, column) => (
          <View
            key={column}
            accessible
            role="group"
            aria-label={`${format.text(branches[column]?.name)}: ${lines.join(', ') || t('none')}`}
            className="flex-1 gap-1.5"
          >
            {lines.length === 0 && <Text variant="caption">{t('none')}</Text>}
            {lines.map((line, index) => (
              <Text
                key={index}
                variant={place === 0 ? 'label' : 'caption'}
                weight={place === 0 ? 'black' : 'regular'}
                tone="ink"
              >
                <Entry text={line} />
              </Text>
            ))}
            {best && <Pill hue="green" label={t('lowest')} />}
          </View>
        ))}
      </View>
    </View>
  ));
}

export default function CompareScreen({ route }: ScreenProps<'Compare'>) {
  const t = useCostWords();
  const finding = useFindingWords();
  const kit = useKitWords();
  const format = useFormat();
  const navigation = useNavigation<NavigationProp<Routes, 'Compare'>>();
  const query = useCatalogue();
  const [choosing, setChoosing] = useState(false);
  const all = query.data?.branches ?? [];
  const wanted = String(route.params?.ids).split(',');
  const branches = all.filter(({ id }) => wanted.includes(id)).slice(0, MOST);
  const ids = branches.map(({ id }) => id);
  const handleTick = (id: string, ticked: boolean) => {
    if (ticked && ids.length === MOST) return toast(t('threeAtMost'));
    navigation.setParams({
      ids: (ticked ? [...ids, id] : ids.filter((other) => other !== id)).join(','),
    });
  };
  const header = (
    <>
      <PageHeader title={t('comparison')} onBack={useBack()} />
      <ChipRow>
        <AgeChip />
        <Chip
          icon="home-city"
          label={finding('branches', { count: ids.length })}
          onPress={() => setChoosing(true)}
        />
      </ChipRow>
      <ColumnHeads branches={branches} />
    </>
  );
  return (
    <Page header={header} onRefresh={query.refetch}>
      <QueryView query={query}>
        {() =>
          branches.length > 1 ? (
            <Comparison branches={branches} />
          ) : (
            <EmptyState
              icon="compare-horizontal"
              hue="violet"
              title={t('chooseToCompare')}
              action={{ label: kit('choose'), onPress: () => setChoosing(true) }}
            />
          )
        }
      </QueryView>
      <OptionSheet
        visible={choosing}
        title={t('chooseToCompare')}
        onClose={() => setChoosing(false)}
        footer={<Button label={kit('done')} onPress={() => setChoosing(false)} />}
        options={all.map(({ id, name, district }) => ({
          value: id,
          label: format.text(name),
          detail: format.text(district),
        }))}
        renderOption={({ value, label, detail }) => (
          <CheckboxRow
            key={value}
            title={label}
            subtitle={detail}
            value={ids.includes(value)}
            onChange={(ticked) => handleTick(value, ticked)}
          />
        )}
      />
    </Page>
  );
}
