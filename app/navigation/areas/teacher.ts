import type { RoundType } from '@kp/contract/rules/roster';
import { STAFF, type Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Groups: undefined;
      /** Without a group, the one last chosen. */
      Roster: { groupId?: string } | undefined;
      GroupCare: { groupId: string; type: RoundType };
      GroupNap: { groupId: string };
      ChildDay: { childId: string; date?: string };
    }
  }
}

export default {
  screens: {
    Groups: {
      path: 'groups',
      roles: ['teacher'],
      load: () => import('../../screens/teacher/GroupsScreen'),
    },
    Roster: {
      path: 'roster',
      roles: STAFF,
      load: () => import('../../screens/teacher/GroupsScreen'),
    },
    GroupCare: {
      path: 'groups/:groupId/care/:type',
      roles: STAFF,
      load: () => import('../../screens/teacher/GroupCareScreen'),
    },
    GroupNap: {
      path: 'groups/:groupId/naps',
      roles: STAFF,
      load: () => import('../../screens/teacher/GroupNapScreen'),
    },
    ChildDay: {
      path: 'children/:childId/day',
      roles: STAFF,
      load: () => import('../../screens/teacher/ChildDayScreen'),
    },
  },
  tiles: [
    {
      roles: ['admin'],
      order: 5,
      screen: 'Roster',
      title: { az: 'Davamiyyət', en: 'Attendance', ru: 'Посещаемость' },
      icon: 'calendar-check',
      hue: 'green',
    },
  ],
  background: [{ roles: STAFF, load: () => import('../../screens/teacher/roster/RosterUpdates') }],
} satisfies Area;
