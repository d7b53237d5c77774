import { SIGNED_IN, type Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** A parent's defaults to the chosen child. */
      Notes: { childId?: string } | undefined;
    }
  }
}

export default {
  screens: {
    Notes: {
      path: 'notes',
      roles: SIGNED_IN,
      load: () => import('../../screens/common/NotesScreen'),
    },
  },
  tiles: [
    {
      roles: ['parent'],
      order: 25,
      screen: 'Notes',
      title: { az: 'Qeydlər', en: 'Notes', ru: 'Записки' },
      icon: 'note-text',
      hue: 'indigo',
      status: async () => ({
        default: (await import('../../screens/parent/today/tiles')).useNotesTile,
      }),
    },
  ],
} satisfies Area;
