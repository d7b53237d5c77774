import Banner from '../../../components/Banner';
import HeroCard from '../../../components/HeroCard';
import Page from '../../../components/Page';
import PageHeader from '../../../components/PageHeader';
import QueryView from '../../../components/QueryView';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { now, useFormat, useZoneNote } from '../../../i18n';
import { useEventWords } from '../../../i18n/words/events';
import { useEvent } from '../../../queries/events';
import { useBack, type ScreenProps } from '../routing';
import { daysOf, groupsOf, hoursOf } from './eventText';

export default function EventDetailScreen({ route }: ScreenProps<'EventDetail'>) {
  const t = useEventWords();
  const format = useFormat();
  const zoneNote = useZoneNote();
  const query = useEvent(route.params.eventId);
  return (
    <Page onRefresh={query.refetch}>
      <PageHeader title={t('event')} onBack={useBack()} />
      <QueryView query={query}>
        {(event) => (
          <>
            <HeroCard
              hue="indigo"
              icon="calendar-star"
              title={format.text(event.title)}
              subtitle={format.text(event.branchName)}
            />
            {event.endsAt <= now().toISOString() && (
              <Banner hue="gray" icon="history" title={t('over')} />
            )}
            <RowGroup>
              <Row
                icon="calendar"
                hue="indigo"
                title={daysOf(event, format)}
                subtitle={t('date')}
              />
              <Row
                icon="clock-outline"
                hue="blue"
                title={hoursOf(event, format)}
                subtitle={zoneNote ?? t('time')}
              />
              {event.place !== '' && (
                <Row icon="map-marker" hue="pink" title={event.place} subtitle={t('place')} />
              )}
              <Row
                icon="account-group"
                hue="green"
                title={groupsOf(event)}
                subtitle={t('groups')}
              />
            </RowGroup>
          </>
        )}
      </QueryView>
    </Page>
  );
}
