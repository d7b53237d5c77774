import BranchDetailScreen from '../../screens/guest/BranchDetailScreen';
import BranchesScreen from '../../screens/guest/BranchesScreen';
import ContactsScreen from '../../screens/guest/ContactsScreen';
import CoursesScreen from '../../screens/guest/CoursesScreen';
import OfferDetailScreen from '../../screens/guest/OfferDetailScreen';
import { EVERYONE, type Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Branches: undefined;
      Courses: undefined;
      Services: undefined;
      Contacts: undefined;
      BranchDetail: { id: string };
      CourseDetail: { id: string };
      ServiceDetail: { id: string };
      /** Branch ids, with commas between them. */
      Compare: { ids: string } | undefined;
    }
  }
}

export default {
  screens: {
    Branches: { path: 'branches', roles: EVERYONE, component: BranchesScreen },
    Courses: { path: 'courses', roles: EVERYONE, component: CoursesScreen },
    Contacts: { path: 'contacts', roles: EVERYONE, component: ContactsScreen },
    BranchDetail: { path: 'branches/:id', roles: EVERYONE, component: BranchDetailScreen },
    CourseDetail: { path: 'courses/:id', roles: EVERYONE, component: OfferDetailScreen },
    ServiceDetail: { path: 'services/:id', roles: EVERYONE, component: OfferDetailScreen },
    Services: {
      path: 'services',
      roles: EVERYONE,
      load: () => import('../../screens/guest/ServicesScreen'),
    },
    Compare: {
      path: 'compare',
      roles: EVERYONE,
      load: () => import('../../screens/guest/CompareScreen'),
    },
  },
  tiles: [
    {
      roles: ['parent'],
      order: 110,
      screen: 'Courses',
      title: { az: 'Kurslar', en: 'Courses', ru: 'Курсы' },
      icon: 'palette',
      hue: 'violet',
    },
    {
      roles: ['parent'],
      order: 120,
      screen: 'Services',
      title: { az: 'Filial xidmətləri', en: 'Branch services', ru: 'Услуги филиала' },
      icon: 'bus-school',
      hue: 'cyan',
    },
    {
      roles: ['parent'],
      order: 130,
      screen: 'Contacts',
      title: { az: 'Əlaqə', en: 'Contacts', ru: 'Контакты' },
      icon: 'phone',
      hue: 'pink',
    },
  ],
} satisfies Area;
