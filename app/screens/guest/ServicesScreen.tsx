import type { Branch } from '@kp/contract/api/catalogue';
import { useState } from 'react';
import ChipRow from '../../components/ChipRow';
import EmptyState from '../../components/EmptyState';
import RowGroup from '../../components/RowGroup';
import { useCatalogueWords } from '../../i18n/words/catalogue';
import Batched from './parts/Batched';
import BranchChip, { useHomeBranchId } from './parts/BranchChip';
import CataloguePage from './parts/CataloguePage';
import OfferRow from './parts/OfferRow';

function ServiceList({ branches }: { branches: Branch[] }) {
  const t = useCatalogueWords();
  const [branchId, setBranchId] = useState(useHomeBranchId(branches));
  const services = branches
    .filter((branch) => branchId === null || branch.id === branchId)
    .flatMap((branch) => branch.services.map((item) => ({ item, branch })));
  return (
    <>
      <ChipRow>
        <BranchChip branches={branches} value={branchId} onChange={setBranchId} />
      </ChipRow>
      {services.length === 0 ? (
        <EmptyState icon="bus-school" hue="cyan" title={t('noServices')} text={t('comeBack')} />
      ) : (
        <Batched items={services} first={20}>
          {(shown) => (
            <RowGroup>
              {shown.map((service) => (
                <OfferRow key={service.item.id} {...service} />
              ))}
            </RowGroup>
          )}
        </Batched>
      )}
    </>
  );
}

export default function ServicesScreen() {
  const t = useCatalogueWords();
  return (
    <CataloguePage title={t('branchServices')}>
      {({ branches }) => <ServiceList branches={branches} />}
    </CataloguePage>
  );
}
