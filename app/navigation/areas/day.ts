import type { CalendarDate } from '@kp/contract/rules/time';
import TodayScreen from '../../screens/parent/TodayScreen';
import type { Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Today: { date?: CalendarDate } | undefined;
      Attendance: undefined;
      CareLog: undefined;
    }
  }
}

export default {
  screens: {
    Today: { path: 'today', roles: ['parent'], component: TodayScreen },
  },
} satisfies Area;
