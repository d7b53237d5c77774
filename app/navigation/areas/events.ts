import { SIGNED_IN, type Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Calendar: undefined;
      GroupCalendar: undefined;
      EventDetail: { eventId: string };
      EventRecords: undefined;
    }
  }
}

const tile = {
  title: { az: 'Təqvim', en: 'Calendar', ru: 'Календарь' },
  icon: 'calendar-star',
  hue: 'indigo',
  order: 80,
} as const;

export default {
  screens: {
    Calendar: {
      path: 'calendar',
      roles: ['parent'],
      load: () => import('../../screens/parent/CalendarScreen'),
    },
    GroupCalendar: {
      path: 'calendar',
      roles: ['teacher'],
      load: () => import('../../screens/teacher/GroupCalendarScreen'),
    },
    EventDetail: {
      path: 'events/:eventId',
      roles: SIGNED_IN,
      load: () => import('../../screens/common/events/EventDetailScreen'),
    },
    EventRecords: {
      path: 'events',
      roles: ['admin'],
      load: () => import('../../screens/admin/events/EventRecordsScreen'),
    },
  },
  tiles: [
    {
      ...tile,
      roles: ['parent'],
      screen: 'Calendar',
      status: () => import('../../screens/parent/useCalendarTile'),
    },
    { ...tile, roles: ['teacher'], screen: 'GroupCalendar' },
    {
      ...tile,
      roles: ['admin'],
      screen: 'EventRecords',
      title: { az: 'Tədbirlər', en: 'Events', ru: 'Мероприятия' },
    },
  ],
  background: [{ roles: ['parent'], load: () => import('../../screens/parent/PlansWatcher') }],
} satisfies Area;
