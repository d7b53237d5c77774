import { useState } from 'react';
import Chip from '../../../components/Chip';
import IconSquare from '../../../components/IconSquare';
import { useFormat } from '../../../i18n';
import { useEventWords } from '../../../i18n/words/events';
import { usePagedQuery } from '../../../queries/routes';
import { groupsOf, whenOf } from '../../common/events/eventText';
import RecordsPage from '../records/RecordsPage';
import { useBranches } from '../records/useBranches';
import { useListSearch } from '../records/useListSearch';
import EventForm from './EventForm';

export default function EventRecordsScreen() {
  const t = useEventWords();
  const format = useFormat();
  const search = useListSearch();
  const branches = useBranches();
  const [when, setWhen] = useState<'upcoming' | 'past'>('upcoming');
  const query = usePagedQuery(
    'GET /events',
    { query: { when, branchId: branches.branchId, search: search.text } },
    search.options,
  );
  return (
    <RecordsPage
      title={t('events')}
      query={query}
      search={search}
      filters={
        <>
          {branches.filter}
          {(['upcoming', 'past'] as const).map((value) => (
            <Chip
              key={value}
              label={t(value)}
              selected={when === value}
              onPress={() => setWhen(value)}
            />
          ))}
        </>
      }
      columns={[
        { title: t('name'), text: (event) => format.text(event.title) },
        { title: t('time'), text: (event) => whenOf(event, format), grow: 1.5 },
        { title: t('place'), text: (event) => event.place, phone: 'hidden' },
        { title: t('branch'), text: (event) => format.text(event.branchName) },
        { title: t('groups'), text: groupsOf },
      ]}
      leading={() => <IconSquare icon="calendar-star" hue="indigo" />}
      empty={
        when === 'past'
          ? { icon: 'history', title: t('noPast') }
          : { icon: 'calendar-star', title: t('emptyTitle'), text: t('emptyText') }
      }
      addLabel={t('add')}
      Editor={EventForm}
    />
  );
}
