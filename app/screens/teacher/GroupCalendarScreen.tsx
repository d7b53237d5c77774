import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import { useEventWords } from '../../i18n/words/events';
import { usePagedQuery } from '../../queries/routes';
import EventList from '../common/events/EventList';
import { useBack } from '../common/routing';

export default function GroupCalendarScreen() {
  const t = useEventWords();
  const events = usePagedQuery('GET /events', { query: {} }, { staleTime: 0 });
  return (
    <Page scroll={false} header={<PageHeader title={t('calendar')} onBack={useBack()} />}>
      <EventList query={events} />
    </Page>
  );
}
