import type { Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Groups: undefined;
      Roster: { groupId: string };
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
  },
} satisfies Area;
