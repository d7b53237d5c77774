import { SIGNED_IN, type Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Inbox: undefined;
    }
  }
}

export default {
  screens: {
    Inbox: {
      path: 'inbox',
      roles: SIGNED_IN,
      load: () => import('../../screens/common/InboxScreen'),
    },
  },
  settings: [{ roles: SIGNED_IN, load: () => import('../../screens/common/inbox/AlertSettings') }],
  background: [
    { roles: SIGNED_IN, load: () => import('../../screens/common/inbox/AlertsBackground') },
  ],
} satisfies Area;
