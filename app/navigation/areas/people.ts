import type { Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      AdminHome: undefined;
      Enrolments: undefined;
    }
  }
}

export default {
  screens: {
    AdminHome: {
      path: 'home',
      roles: ['admin'],
      load: () => import('../../screens/admin/AdminHomeScreen'),
    },
  },
} satisfies Area;
