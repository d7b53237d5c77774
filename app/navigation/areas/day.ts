import type { CalendarDate } from '@kp/contract/rules/time';
import DayUpdates from '../../screens/common/day/DayUpdates';
import TodayScreen from '../../screens/parent/TodayScreen';
import { SIGNED_IN, type Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Today: { date?: CalendarDate } | undefined;
      Attendance: undefined;
      CareLog: undefined;
      WeekSummary: { date?: CalendarDate } | undefined;
    }
  }
}

const loadTiles = () => import('../../screens/parent/today/tiles');

export default {
  screens: {
    Today: { path: 'today', roles: ['parent'], component: TodayScreen },
    Attendance: {
      path: 'attendance',
      roles: ['parent'],
      load: () => import('../../screens/parent/AttendanceScreen'),
    },
    CareLog: {
      path: 'care',
      roles: ['parent'],
      load: () => import('../../screens/parent/CareLogScreen'),
    },
    WeekSummary: {
      path: 'week',
      roles: ['parent'],
      load: () => import('../../screens/parent/WeekSummaryScreen'),
    },
  },
  tiles: [
    {
      roles: ['parent'],
      order: 10,
      screen: 'Attendance',
      title: { az: 'Davamiyyət', en: 'Attendance', ru: 'Посещения' },
      icon: 'calendar-check',
      hue: 'green',
      status: async () => ({ default: (await loadTiles()).useAttendanceTile }),
    },
    {
      roles: ['parent'],
      order: 20,
      screen: 'CareLog',
      title: { az: 'Qulluq jurnalı', en: 'Care log', ru: 'Дневник ухода' },
      icon: 'baby-bottle',
      hue: 'amber',
      status: async () => ({ default: (await loadTiles()).useCareTile }),
    },
  ],
  // Not fetched later, or a frame could arrive before anything listens.
  background: [{ roles: SIGNED_IN, load: async () => ({ default: DayUpdates }) }],
} satisfies Area;
