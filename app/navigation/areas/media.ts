import { SIGNED_IN, STAFF, type Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Albums: undefined;
      /** A parent's shows one child's items: the chosen child's by default. */
      Album: { albumId: string; childId?: string };
      GroupAlbums: { groupId?: string } | undefined;
      /** Into an album, or by default into the group's album for today. */
      Upload: { groupId?: string; albumId?: string };
    }
  }
}

const tile = {
  order: 50,
  title: { az: 'Media', en: 'Media', ru: 'Фото и видео' },
  icon: 'image-multiple',
  hue: 'pink',
} as const;

export default {
  screens: {
    Albums: {
      path: 'albums',
      roles: ['parent'],
      load: () => import('../../screens/parent/AlbumsScreen'),
    },
    GroupAlbums: {
      path: 'albums',
      roles: STAFF,
      load: () => import('../../screens/teacher/GroupAlbumsScreen'),
    },
    Album: {
      path: 'albums/:albumId',
      roles: SIGNED_IN,
      load: () => import('../../screens/common/AlbumScreen'),
    },
    Upload: {
      path: 'upload',
      roles: STAFF,
      load: () => import('../../screens/teacher/UploadScreen'),
    },
  },
  tiles: [
    {
      ...tile,
      roles: ['parent'],
      screen: 'Albums',
      status: () => import('../../screens/parent/useAlbumsTile'),
    },
    { ...tile, roles: STAFF, screen: 'GroupAlbums' },
  ],
  rosterActions: [
    {
      order: 0,
      screen: 'Upload',
      title: { az: 'Şəkil', en: 'Photo', ru: 'Фото' },
      icon: 'camera',
      hue: 'pink',
    },
  ],
  background: [
    { roles: SIGNED_IN, load: () => import('../../screens/common/albums/AlbumWatcher') },
    { roles: STAFF, load: () => import('../../screens/teacher/upload/UploadRunner') },
  ],
} satisfies Area;
