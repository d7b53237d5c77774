import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import { useEventWords } from '../../i18n/words/events';
import { useChildEvents } from '../../queries/events';
import { useChosenChild } from '../../stores/chosenChild';
import ChildSwitcher from '../common/ChildSwitcher';
import EventList from '../common/events/EventList';
import NoChildLinked from '../common/NoChildLinked';
import { useBack } from '../common/routing';

export default function CalendarScreen() {
  const t = useEventWords();
  const child = useChosenChild();
  const events = useChildEvents(child?.id);
  return (
    <Page
      scroll={false}
      header={
        <PageHeader
          title={t('calendar')}
          eyebrow={child?.firstName}
          onBack={useBack()}
          right={<ChildSwitcher />}
        />
      }
    >
      {child ? <EventList query={events} /> : <NoChildLinked />}
    </Page>
  );
}
