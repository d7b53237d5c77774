import type { CalendarEvent } from '@kp/contract/api/events';
import type { CalendarDate } from '@kp/contract/rules/time';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import EmptyState from '../../../components/EmptyState';
import PagedList from '../../../components/PagedList';
import Pill from '../../../components/Pill';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { useFormat, useZoneNote } from '../../../i18n';
import { useEventWords } from '../../../i18n/words/events';
import { whenOf } from './eventText';

type Props = { query: ComponentProps<typeof PagedList<CalendarEvent>>['query'] };

export default function EventList({ query }: Props) {
  const t = useEventWords();
  const format = useFormat();
  const navigation = useNavigation();
  const zoneNote = useZoneNote();
  const leafOf = (date: CalendarDate) => (
    <View
      aria-hidden
      className="min-h-12 min-w-12 items-center justify-center rounded-xl bg-indigo-tint px-1"
    >
      <Text variant="subheading" tone="indigo">
        {Number(date.slice(8))}
      </Text>
      <Text variant="small" tone="indigo">
        {format.weekday(date, 'short')}
      </Text>
    </View>
  );
  return (
    <PagedList
      query={query}
      header={zoneNote && <Pill icon="earth" label={zoneNote} />}
      empty={
        <EmptyState
          icon="calendar-star"
          hue="indigo"
          title={t('emptyTitle')}
          text={t('emptyText')}
        />
      }
      renderItem={(event) => (
        <Row
          leading={leafOf(format.dateOf(event.startsAt))}
          title={format.text(event.title)}
          subtitle={[whenOf(event, format), event.place].filter(Boolean).join(' · ')}
          onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        />
      )}
    />
  );
}
