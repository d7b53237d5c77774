import { SIGNED_IN, STAFF, type Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Homework: undefined;
      HomeworkDetail: { homeworkId: string };
      GroupHomework: { groupId: string };
      HomeworkProgress: { homeworkId: string };
    }
  }
}

const look = {
  title: { az: 'Ev tapşırığı', en: 'Homework', ru: 'Задания' },
  icon: 'book-open-variant',
  hue: 'blue',
} as const;

export default {
  screens: {
    Homework: {
      path: 'homework',
      roles: ['parent'],
      load: () => import('../../screens/parent/HomeworkTabsScreen'),
    },
    HomeworkDetail: {
      path: 'homework/:homeworkId',
      roles: ['parent'],
      load: () => import('../../screens/parent/HomeworkDetailScreen'),
    },
    GroupHomework: {
      path: 'groups/:groupId/homework',
      roles: STAFF,
      load: () => import('../../screens/teacher/GroupHomeworkScreen'),
    },
    HomeworkProgress: {
      path: 'homework/:homeworkId/progress',
      roles: STAFF,
      load: () => import('../../screens/teacher/HomeworkProgressScreen'),
    },
  },
  tiles: [
    {
      ...look,
      roles: ['parent'],
      order: 30,
      screen: 'Homework',
      status: async () => ({
        default: (await import('../../screens/parent/learning/tiles')).useHomeworkTile,
      }),
    },
  ],
  rosterActions: [{ ...look, order: 20, screen: 'GroupHomework' }],
  background: [
    { roles: SIGNED_IN, load: () => import('../../screens/common/homework/LearningUpdates') },
  ],
} satisfies Area;
