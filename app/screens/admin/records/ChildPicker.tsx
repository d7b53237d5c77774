import type { ChildRecord } from '@kp/contract/api/people';
import { formatDateDigits } from '@kp/contract/rules/dateWords';
import { fullName } from '@kp/contract/rules/names';
import Avatar from '../../../components/Avatar';
import { useRecordWords } from '../../../i18n/words/records';
import { usePagedQuery } from '../../../queries/routes';
import SearchSheet from './SearchSheet';
import { useBranches } from './useBranches';
import { useListSearch } from './useListSearch';

type Props = { onChoose: (child: ChildRecord) => void; onClose: () => void };

export default function ChildPicker(props: Props) {
  const t = useRecordWords();
  const branches = useBranches();
  const search = useListSearch();
  const query = usePagedQuery('GET /children', { query: { search: search.text } }, search.options);
  return (
    <SearchSheet
      {...props}
      title={t('child')}
      search={search}
      query={query}
      rowOf={(child) => ({
        title: fullName(child),
        subtitle: [
          formatDateDigits(child.birthDate),
          branches.nameOf(child.branchId),
          ...child.groups.map(({ name }) => name),
        ].join(' · '),
        leading: <Avatar name={child.firstName} />,
      })}
    />
  );
}
