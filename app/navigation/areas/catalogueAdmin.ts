import type { Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      CatalogueAdmin: undefined;
      BranchAdmin: { id: string };
    }
  }
}

export default {
  screens: {
    CatalogueAdmin: {
      path: 'catalogue',
      roles: ['admin'],
      load: () => import('../../screens/admin/CatalogueAdminScreen'),
    },
    BranchAdmin: {
      path: 'catalogue/:id',
      roles: ['admin'],
      load: () => import('../../screens/admin/BranchAdminScreen'),
    },
  },
  tiles: [
    {
      roles: ['admin'],
      order: 45,
      screen: 'CatalogueAdmin',
      title: { az: 'Filiallar və kataloq', en: 'Branches and catalogue', ru: 'Филиалы и каталог' },
      icon: 'home-city',
      hue: 'pink',
    },
  ],
} satisfies Area;
