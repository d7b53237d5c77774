import type { Branch, Course } from '@kp/contract/api/catalogue';
import {
  findCourses,
  priceSteps,
  type CourseFilters,
  type Placed,
} from '@kp/contract/rules/finding';
import { coursesOf } from '@kp/contract/rules/offers';
import { Fragment, useState } from 'react';
import ChipRow from '../../components/ChipRow';
import EmptyState from '../../components/EmptyState';
import Pill from '../../components/Pill';
import SearchField from '../../components/SearchField';
import SectionHeading from '../../components/SectionHeading';
import { useFormat } from '../../i18n';
import { useCatalogueWords } from '../../i18n/words/catalogue';
import { useFindingWords } from '../../i18n/words/catalogueFinding';
import { useShellWords } from '../../i18n/words/shell';
import AgeChip from './parts/AgeChip';
import Batched from './parts/Batched';
import BranchChip, { useHomeBranchId } from './parts/BranchChip';
import CataloguePage from './parts/CataloguePage';
import ChoiceChip from './parts/ChoiceChip';
import CourseTiles from './parts/CourseTiles';
import NoResults from './parts/NoResults';
import { useFilters } from './parts/useFilters';

const within = (branch: Branch, found: Placed<Course>[]) =>
  found.filter((course) => course.branch === branch).map(({ item }) => item);

function CourseFinder({ branches }: { branches: Branch[] }) {
  const t = useFindingWords();
  const words = useCatalogueWords();
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const { filters, change, clear } = useFilters<Omit<CourseFilters, 'age'>>({
    branchId: useHomeBranchId(branches),
    maxManats: null,
  });
  const found = findCourses(branches, typed, filters);
  const prices = priceSteps(branches.flatMap(coursesOf)).map((value) => ({
    value,
    label: t('upTo', { price: format.money(String(value)) }),
  }));
  return (
    <>
      <SearchField value={typed} onChange={setTyped} placeholder={t('searchCourses')} />
      <ChipRow>
        <AgeChip />
        <BranchChip
          branches={branches}
          value={filters.branchId}
          onChange={(branchId) => change({ branchId })}
        />
        <ChoiceChip
          title={t('price')}
          anyLabel={t('anyPrice')}
          options={prices}
          value={filters.maxManats}
          onChange={(maxManats) => change({ maxManats })}
        />
      </ChipRow>
      {found.length === 0 && (
        <NoResults
          typed={typed}
          filters={filters}
          labels={{ age: t('childAge'), branchId: words('branch'), maxManats: t('price') }}
          countWith={(wanted) => findCourses(branches, typed, wanted).length}
          onClear={clear}
        />
      )}
      <Batched items={found} first={16}>
        {(shown) =>
          [...new Set(shown.map(({ branch }) => branch))].map((branch) => (
            <Fragment key={branch.id}>
              <SectionHeading
                title={format.text(branch.name)}
                right={
                  <Pill
                    hue="violet"
                    label={words('courseCount', { count: within(branch, found).length })}
                  />
                }
              />
              <CourseTiles branch={branch} courses={within(branch, shown)} />
            </Fragment>
          ))
        }
      </Batched>
    </>
  );
}

export default function CoursesScreen() {
  const t = useCatalogueWords();
  const tabs = useShellWords();
  return (
    <CataloguePage width="wide" title={tabs('Courses')}>
      {({ branches }) =>
        branches.some((branch) => coursesOf(branch).length > 0) ? (
          <CourseFinder branches={branches} />
        ) : (
          <EmptyState icon="palette" hue="violet" title={t('noCourses')} text={t('comeBack')} />
        )
      }
    </CataloguePage>
  );
}
