import type { Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      AdminHome: undefined;
      Accounts: undefined;
      ChildRecords: undefined;
      ChildRecord: { childId: string };
      GroupRecords: undefined;
      RosterImport: undefined;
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
    Accounts: {
      path: 'admin/accounts',
      roles: ['admin'],
      load: () => import('../../screens/admin/people/AccountsScreen'),
    },
    ChildRecords: {
      path: 'admin/children',
      roles: ['admin'],
      load: () => import('../../screens/admin/people/ChildRecordsScreen'),
    },
    ChildRecord: {
      path: 'admin/children/:childId',
      roles: ['admin'],
      load: () => import('../../screens/admin/people/ChildRecordScreen'),
    },
    GroupRecords: {
      path: 'admin/groups',
      roles: ['admin'],
      load: () => import('../../screens/admin/people/GroupRecordsScreen'),
    },
    RosterImport: {
      path: 'admin/import',
      roles: ['admin'],
      load: () => import('../../screens/admin/rosterImport/RosterImportScreen'),
    },
    Enrolments: {
      path: 'enrolments',
      roles: ['parent'],
      load: () => import('../../screens/parent/EnrolmentsScreen'),
    },
  },
  tiles: [
    {
      roles: ['admin'],
      order: 1,
      screen: 'ChildRecords',
      title: { az: 'Uşaqlar', en: 'Children', ru: 'Дети' },
      icon: 'teddy-bear',
      hue: 'amber',
    },
    {
      roles: ['admin'],
      order: 2,
      screen: 'GroupRecords',
      title: { az: 'Qruplar', en: 'Groups', ru: 'Группы' },
      icon: 'account-group',
      hue: 'indigo',
    },
    {
      roles: ['admin'],
      order: 3,
      screen: 'Accounts',
      title: { az: 'Hesablar', en: 'Accounts', ru: 'Учётные записи' },
      icon: 'account-key',
      hue: 'cyan',
    },
    {
      roles: ['admin'],
      order: 95,
      screen: 'RosterImport',
      title: { az: 'Siyahının idxalı', en: 'Roster import', ru: 'Загрузка списка' },
      icon: 'file-table',
      hue: 'green',
    },
    {
      roles: ['parent'],
      order: 85,
      screen: 'Enrolments',
      title: { az: 'Qeydiyyatlar', en: 'Enrolments', ru: 'Зачисления' },
      icon: 'school',
      hue: 'indigo',
    },
  ],
} satisfies Area;
