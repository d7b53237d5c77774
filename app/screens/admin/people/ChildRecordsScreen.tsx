import { formatDateDigits } from '@kp/contract/rules/dateWords';
import { fullName } from '@kp/contract/rules/names';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Chip from '../../../components/Chip';
import IconButton from '../../../components/IconButton';
import Pill from '../../../components/Pill';
import { usePeopleWords } from '../../../i18n/words/people';
import { useRecordWords } from '../../../i18n/words/records';
import { useChoices } from '../../../queries/choices';
import { usePagedQuery } from '../../../queries/routes';
import FilterChip from '../records/FilterChip';
import { namesOf } from '../records/namesOf';
import RecordsPage from '../records/RecordsPage';
import { useBranches } from '../records/useBranches';
import { useListSearch } from '../records/useListSearch';
import ChildAvatar from './ChildAvatar';
import ChildEditor from './ChildEditor';

export default function ChildRecordsScreen() {
  const t = usePeopleWords();
  const records = useRecordWords();
  const navigation = useNavigation();
  const search = useListSearch();
  const { branchId, filter, nameOf } = useBranches();
  const [chosenGroup, setChosenGroup] = useState<string>();
  const [archived, setArchived] = useState(false);
  const groups = useChoices()
    .groups.filter((group) => !branchId || group.branchId === branchId)
    .map((group) => ({ value: group.id, label: group.name, detail: nameOf(group.branchId) }));
  const groupId = groups.find(({ value }) => value === chosenGroup)?.value;
  const query = usePagedQuery(
    'GET /children',
    { query: { search: search.text, branchId, groupId, status: archived ? 'archived' : 'active' } },
    search.options,
  );
  return (
    <RecordsPage
      title={t('children')}
      query={query}
      search={search}
      filters={
        <>
          {filter}
          <FilterChip
            title={t('group')}
            allLabel={t('allGroups')}
            options={groups}
            value={groupId}
            onChange={setChosenGroup}
          />
          <Chip
            role="checkbox"
            label={t('archived')}
            selected={archived}
            onPress={() => setArchived(!archived)}
          />
        </>
      }
      actions={
        <IconButton
          icon="file-table"
          label={t('importRoster')}
          onPress={() => navigation.navigate('RosterImport')}
        />
      }
      columns={[
        { title: t('name'), text: fullName },
        { title: t('group'), text: (child) => namesOf(child.groups) },
        { title: records('branch'), text: (child) => nameOf(child.branchId) },
        {
          title: t('birthDate'),
          text: (child) => formatDateDigits(child.birthDate),
        },
        {
          title: t('parents'),
          text: (child) => child.parents.map((parent) => parent.displayName).join(', '),
          phone: 'hidden',
          grow: 2,
        },
      ]}
      leading={(child) => <ChildAvatar child={child} />}
      marks={({ active, allergies, groups: own, parents }) => [
        allergies !== '' && <Pill key="allergies" label={allergies} hue="red" icon="alert" />,
        active && own.length === 0 && <Pill key="group" label={t('noGroup')} hue="amber" />,
        active && parents.length === 0 && <Pill key="parent" label={t('noParent')} hue="amber" />,
      ]}
      empty={{
        icon: 'teddy-bear',
        title: t('noChildren'),
        text: archived ? undefined : t('noChildrenText'),
      }}
      addLabel={t('addChild')}
      Editor={ChildEditor}
      onOpen={(child) => navigation.navigate('ChildRecord', { childId: child.id })}
    />
  );
}
