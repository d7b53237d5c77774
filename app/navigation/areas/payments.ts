import type { Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Payments: undefined;
      Charges: undefined;
      ChildPayments: { childId: string };
    }
  }
}

const tile = {
  title: { az: 'Ödənişlər', en: 'Payments', ru: 'Платежи' },
  icon: 'wallet',
  hue: 'red',
} as const;

export default {
  screens: {
    Payments: {
      path: 'payments',
      roles: ['parent'],
      load: () => import('../../screens/parent/PaymentsScreen'),
    },
    Charges: {
      path: 'payments',
      roles: ['admin'],
      load: () => import('../../screens/admin/payments/ChargesScreen'),
    },
    ChildPayments: {
      path: 'payments/:childId',
      roles: ['admin'],
      load: () => import('../../screens/admin/payments/ChildPaymentsScreen'),
    },
  },
  tiles: [
    {
      ...tile,
      roles: ['parent'],
      order: 60,
      screen: 'Payments',
      status: () => import('../../screens/parent/usePaymentsTile'),
    },
    { ...tile, roles: ['admin'], order: 35, screen: 'Charges' },
  ],
  background: [
    {
      roles: ['parent', 'admin'],
      load: () => import('../../screens/common/payments/PaymentsWatcher'),
    },
  ],
} satisfies Area;
