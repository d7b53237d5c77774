import EmptyState from '../../components/EmptyState';
import { useCatalogueWords } from '../../i18n/words/catalogue';
import { useFindingWords } from '../../i18n/words/catalogueFinding';
import BranchFinder from './parts/BranchFinder';
import CataloguePage from './parts/CataloguePage';

export default function BranchesScreen() {
  const t = useCatalogueWords();
  const finding = useFindingWords();
  return (
    <CataloguePage width="wide" title={finding('findBranch')}>
      {({ branches }) =>
        branches.length > 0 ? (
          <BranchFinder branches={branches} />
        ) : (
          <EmptyState icon="home-city" title={t('noBranches')} text={t('comeBack')} />
        )
      }
    </CataloguePage>
  );
}
