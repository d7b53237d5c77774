import IconSquare from '../../../components/IconSquare';
import Pill from '../../../components/Pill';
import { hueFor } from '../../../config/tokens';
import { usePeopleWords } from '../../../i18n/words/people';
import { useRecordWords } from '../../../i18n/words/records';
import { usePagedQuery } from '../../../queries/routes';
import { namesOf } from '../records/namesOf';
import RecordsPage from '../records/RecordsPage';
import { useBranches } from '../records/useBranches';
import { useListSearch } from '../records/useListSearch';
import GroupEditor from './GroupEditor';

export default function GroupRecordsScreen() {
  const t = usePeopleWords();
  const records = useRecordWords();
  const search = useListSearch();
  const { branchId, filter, nameOf } = useBranches();
  return (
    <RecordsPage
      title={t('groups')}
      query={usePagedQuery(
        'GET /groups',
        { query: { search: search.text, branchId } },
        search.options,
      )}
      search={search}
      filters={filter}
      columns={[
        { title: t('group'), text: (group) => group.name },
        { title: records('branch'), text: (group) => nameOf(group.branchId) },
        { title: t('children'), text: (group) => t('childCount', { count: group.childCount }) },
        { title: t('teachers'), text: (group) => namesOf(group.teachers), grow: 2 },
      ]}
      leading={(group) => <IconSquare icon="account-group" hue={hueFor(group.id)} />}
      marks={(group) =>
        group.active ? (
          group.teachers.length === 0 && <Pill label={t('noTeacher')} hue="amber" icon="alert" />
        ) : (
          <Pill label={records('inactive')} />
        )
      }
      empty={{ icon: 'account-group', title: t('noGroups'), text: t('noGroupsText') }}
      addLabel={t('addGroup')}
      Editor={GroupEditor}
    />
  );
}
