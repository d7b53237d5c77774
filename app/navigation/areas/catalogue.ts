import BranchesScreen from '../../screens/guest/BranchesScreen';
import ContactsScreen from '../../screens/guest/ContactsScreen';
import CoursesScreen from '../../screens/guest/CoursesScreen';
import { EVERYONE, type Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Branches: undefined;
      Courses: undefined;
      Contacts: undefined;
      BranchDetail: { id: string };
      CourseDetail: { id: string };
    }
  }
}

export default {
  screens: {
    Branches: { path: 'branches', roles: EVERYONE, component: BranchesScreen },
    Courses: { path: 'courses', roles: EVERYONE, component: CoursesScreen },
    Contacts: { path: 'contacts', roles: EVERYONE, component: ContactsScreen },
  },
} satisfies Area;
