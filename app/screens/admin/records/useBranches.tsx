import { useFormat } from '../../../i18n';
import { useRecordWords } from '../../../i18n/words/records';
import { useChoices } from '../../../queries/choices';
import { createUserStore } from '../../../stores/userStore';
import FilterChip from './FilterChip';

const useChosenBranch = createUserStore<{ branchId?: string }>('consoleBranch', {});

/** The administrator's branches. The one chosen in `filter` holds for every list. */
export function useBranches() {
  const t = useRecordWords();
  const format = useFormat();
  const options = useChoices().branches.map(({ id, name, active }) => ({
    value: id,
    label: format.text(name),
    detail: active ? undefined : t('inactive'),
  }));
  const chosen = useChosenBranch((state) => state.branchId);
  const several = options.length > 1;
  const branchId = several ? options.find(({ value }) => value === chosen)?.value : undefined;
  return {
    options,
    several,
    /** Undefined for all of them. */
    branchId,
    /** What a new record starts with. */
    defaultId: several ? branchId : options[0]?.value,
    nameOf: (id: string) => options.find(({ value }) => value === id)?.label ?? '',
    filter: several && (
      <FilterChip
        title={t('branch')}
        allLabel={t('allBranches')}
        options={options}
        value={branchId}
        onChange={(id) => useChosenBranch.setState({ branchId: id })}
      />
    ),
  };
}
