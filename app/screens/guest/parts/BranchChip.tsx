import type { Branch } from '@kp/contract/api/catalogue';
import { useFormat } from '../../../i18n';
import { useCatalogueWords } from '../../../i18n/words/catalogue';
import { useFindingWords } from '../../../i18n/words/catalogueFinding';
import { useChosenChild } from '../../../stores/chosenChild';
import ChoiceChip from './ChoiceChip';

/** A signed-in parent starts at their child's branch. */
export function useHomeBranchId(branches: Branch[]) {
  const child = useChosenChild();
  return branches.find((branch) => branch.id === child?.branchId)?.id ?? null;
}

type Props = { branches: Branch[]; value: string | null; onChange: (id: string | null) => void };

export default function BranchChip({ branches, ...choice }: Props) {
  const t = useCatalogueWords();
  const finding = useFindingWords();
  const format = useFormat();
  const options = branches.map(({ id, name, district }) => ({
    value: id,
    label: format.text(name),
    detail: format.text(district),
  }));
  return (
    <ChoiceChip title={t('branch')} anyLabel={finding('anyBranch')} options={options} {...choice} />
  );
}
