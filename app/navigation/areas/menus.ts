import type { Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Menu: undefined;
      MenuWeeks: undefined;
    }
  }
}

const tile = {
  title: { az: 'Menyu', en: 'Menu', ru: 'Меню' },
  icon: 'food-apple',
  hue: 'cyan',
  order: 70,
} as const;

export default {
  screens: {
    Menu: {
      path: 'menu',
      roles: ['parent', 'teacher'],
      load: () => import('../../screens/common/menus/MenuScreen'),
    },
    MenuWeeks: {
      path: 'menu',
      roles: ['admin'],
      load: () => import('../../screens/admin/menus/MenuWeeksScreen'),
    },
  },
  tiles: [
    { ...tile, roles: ['parent', 'teacher'], screen: 'Menu' },
    { ...tile, roles: ['admin'], screen: 'MenuWeeks' },
  ],
} satisfies Area;
