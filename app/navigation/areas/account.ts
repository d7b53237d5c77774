import { SIGNED_IN, type Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Sections: undefined;
      Account: undefined;
      ChangePassword: undefined;
    }
  }
}

export default {
  screens: {
    Sections: {
      path: 'sections',
      roles: SIGNED_IN,
      load: () => import('../../screens/common/SectionsScreen'),
    },
    Account: {
      path: 'account',
      roles: SIGNED_IN,
      load: () => import('../../screens/common/AccountScreen'),
    },
    ChangePassword: {
      path: 'account/password',
      roles: SIGNED_IN,
      load: () => import('../../screens/common/ChangePasswordScreen'),
    },
  },
} satisfies Area;
