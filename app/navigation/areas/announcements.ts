import { SIGNED_IN, STAFF, type Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Announcements: undefined;
      Announcement: { announcementId: string };
      AnnounceToGroup: { groupId?: string } | undefined;
      Announce: undefined;
    }
  }
}

const look = { icon: 'bullhorn', hue: 'violet' } as const;

export default {
  screens: {
    Announcements: {
      path: 'announcements',
      roles: SIGNED_IN,
      load: () => import('../../screens/common/AnnouncementListScreen'),
    },
    Announcement: {
      path: 'announcements/:announcementId',
      roles: SIGNED_IN,
      load: () => import('../../screens/common/AnnouncementScreen'),
    },
    AnnounceToGroup: {
      path: 'announce-to-group',
      roles: STAFF,
      load: () => import('../../screens/teacher/AnnounceToGroupScreen'),
    },
    Announce: {
      path: 'announce',
      roles: ['admin'],
      load: () => import('../../screens/admin/AnnounceScreen'),
    },
  },
  tiles: [
    {
      ...look,
      roles: SIGNED_IN,
      order: 95,
      screen: 'Announcements',
      title: { az: 'Elanlar', en: 'Announcements', ru: 'Объявления' },
    },
  ],
  rosterActions: [
    {
      ...look,
      order: 60,
      screen: 'AnnounceToGroup',
      title: { az: 'Elan', en: 'Announce', ru: 'Объявление' },
    },
  ],
} satisfies Area;
