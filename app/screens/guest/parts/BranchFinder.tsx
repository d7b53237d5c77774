import type { Branch } from '@kp/contract/api/catalogue';
import {
  districtKeyOf,
  filterBranches,
  searchCatalogue,
  type BranchFilters,
} from '@kp/contract/rules/finding';
import { compareNames } from '@kp/contract/rules/names';
import { languagesOf, mainOffersOf } from '@kp/contract/rules/offers';
import { searchWords } from '@kp/contract/rules/search';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import Grid from '../../../components/Grid';
import Pill from '../../../components/Pill';
import SearchField from '../../../components/SearchField';
import SectionHeading from '../../../components/SectionHeading';
import Text from '../../../components/Text';
import { useFormat, useNow, useZoneNote } from '../../../i18n';
import { useCatalogueWords } from '../../../i18n/words/catalogue';
import { useCostWords } from '../../../i18n/words/catalogueCost';
import { useFindingWords } from '../../../i18n/words/catalogueFinding';
import { useBrowsing } from '../../../stores/browsing';
import AgeChip from './AgeChip';
import Batched from './Batched';
import BranchCard from './BranchCard';
import ChoiceChip from './ChoiceChip';
import NoResults from './NoResults';
import SearchResults from './SearchResults';
import { useFilters } from './useFilters';

type OwnFilters = Omit<BranchFilters, 'age'> & { saved: boolean | null };

const NO_FILTERS: OwnFilters = { district: null, language: null, openNow: null, saved: null };

function useChoices(branches: Branch[]) {
  const t = useCatalogueWords();
  const format = useFormat();
  return useMemo(() => {
    const districts = new Map(
      branches.map((branch) => [districtKeyOf(branch), format.text(branch.district)]),
    );
    districts.delete('');
    return {
      districts: Array.from(districts, ([value, label]) => ({ value, label })).sort((a, b) =>
        compareNames(a.label, b.label),
      ),
      languages: languagesOf(branches.flatMap(mainOffersOf)).map((value) => ({
        value,
        label: t(value),
      })),
    };
  }, [branches, format, t]);
}

export default function BranchFinder({ branches }: { branches: Branch[] }) {
  const t = useFindingWords();
  const cost = useCostWords();
  const navigation = useNavigation();
  const now = useNow();
  const zoneNote = useZoneNote();
  const choices = useChoices(branches);
  const savedIds = useBrowsing((browsing) => browsing.savedIds);
  const [typed, setTyped] = useState('');
  const { filters, change, clear } = useFilters(NO_FILTERS);

  const isSaved = (branch: Branch) => savedIds.includes(branch.id);
  const findWith = (wanted: typeof filters) =>
    searchCatalogue(
      filterBranches(wanted.saved ? branches.filter(isSaved) : branches, wanted, now),
      typed,
      wanted.age,
    );
  const sizeOf = (found: ReturnType<typeof findWith>) => Object.values(found).flat().length;
  const found = findWith(filters);
  const isFiltered = Object.values(filters).some((value) => value !== null);
  const labels = {
    age: t('childAge'),
    district: t('district'),
    language: t('language'),
    openNow: t('openNow'),
    saved: t('saved'),
  };

  const handleCompare = () => {
    const saved = branches.filter(isSaved);
    const candidates =
      saved.length > 1
        ? saved
        : [...new Set([...saved, ...found.branches, ...branches])].slice(
            0,
            Math.max(2, found.branches.length),
          );
    navigation.navigate('Compare', {
      ids: candidates
        .slice(0, 3)
        .map(({ id }) => id)
        .join(','),
    });
  };

  const cards = (
    <>
      <SectionHeading
        title={t(isFiltered ? 'branchesFit' : 'branches', { count: found.branches.length })}
        right={
          branches.length > 1 && (
            <Pill
              hue="violet"
              icon="compare-horizontal"
              label={cost('compare')}
              onPress={handleCompare}
            />
          )
        }
      />
      <Batched items={found.branches} first={6}>
        {(shown) => (
          <Grid cellWidth={290}>
            {shown.map((branch) => (
              <BranchCard
                key={branch.id}
                branch={branch}
                age={filters.age}
                language={filters.language}
              />
            ))}
          </Grid>
        )}
      </Batched>
      {zoneNote && (
        <Text variant="caption" center>
          {zoneNote}
        </Text>
      )}
    </>
  );

  return (
    <>
      <SearchField value={typed} onChange={setTyped} placeholder={t('searchAll')} />
      <ChipRow>
        <AgeChip />
        {(filters.saved || branches.some(isSaved)) && (
          <Chip
            role="checkbox"
            icon="heart"
            label={labels.saved}
            selected={Boolean(filters.saved)}
            onPress={() => change({ saved: filters.saved ? null : true })}
          />
        )}
        <ChoiceChip
          title={labels.district}
          anyLabel={t('anyDistrict')}
          options={choices.districts}
          value={filters.district}
          onChange={(district) => change({ district })}
        />
        <ChoiceChip
          title={labels.language}
          anyLabel={t('anyLanguage')}
          options={choices.languages}
          value={filters.language}
          onChange={(language) => change({ language })}
        />
        <Chip
          role="checkbox"
          label={labels.openNow}
          selected={Boolean(filters.openNow)}
          onPress={() => change({ openNow: filters.openNow ? null : true })}
        />
      </ChipRow>
      {sizeOf(found) === 0 ? (
        <NoResults
          typed={typed}
          filters={filters}
          labels={labels}
          countWith={(wanted) => sizeOf(findWith(wanted))}
          onClear={clear}
        />
      ) : searchWords(typed).length > 0 ? (
        <SearchResults found={found} />
      ) : (
        cards
      )}
    </>
  );
}
