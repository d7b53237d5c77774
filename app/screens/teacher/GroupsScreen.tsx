import { useState } from 'react';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import { useFormat, useToday } from '../../i18n';
import { useRosterWords } from '../../i18n/words/roster';
import { refetchVisible } from '../../queries/client';
import { chooseGroup, useChosenGroupId } from '../../stores/chosenGroup';
import { useMe } from '../../stores/session';
import InboxBell from '../common/InboxBell';
import { useBack, type ScreenProps } from '../common/routing';
import GroupChooser from './roster/GroupChooser';
import GroupRoster from './roster/GroupRoster';

/** A teacher's home, and an administrator's way into any group's day. */
export default function GroupsScreen({ route }: ScreenProps<'Groups' | 'Roster'>) {
  const t = useRosterWords();
  const format = useFormat();
  const today = useToday();
  const onBack = useBack();
  const { groups } = useMe();
  const [linkedId, setLinkedId] = useState(route.params?.groupId);
  const chosenId = useChosenGroupId();
  const groupId = linkedId ?? chosenId;
  const handleChoose = (id: string) => {
    setLinkedId(undefined);
    chooseGroup(id);
  };
  return (
    <Page onRefresh={refetchVisible}>
      <PageHeader
        eyebrow={format.weekdayAndDay(today)}
        title={groups.find(({ id }) => id === groupId)?.name ?? t('groups')}
        onBack={onBack}
        right={!onBack && <InboxBell />}
      />
      <GroupChooser groups={groups} value={groupId} onChoose={handleChoose} />
      {groupId ? (
        <GroupRoster key={groupId + today} groupId={groupId} date={today} />
      ) : (
        <EmptyState icon="account-group" title={t('noGroups')} text={t('noGroupsText')} />
      )}
    </Page>
  );
}
