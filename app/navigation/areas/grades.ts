import { STAFF, type Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Grades: undefined;
      SubjectGrades: { subjectId: string };
      GroupGrades: { groupId: string };
      Subjects: undefined;
    }
  }
}

const look = {
  title: { az: 'Qiymətlər', en: 'Grades', ru: 'Оценки' },
  icon: 'chart-line',
  hue: 'violet',
} as const;

export default {
  screens: {
    Grades: {
      path: 'grades',
      roles: ['parent'],
      load: () => import('../../screens/parent/GradesScreen'),
    },
    SubjectGrades: {
      path: 'grades/:subjectId',
      roles: ['parent'],
      load: () => import('../../screens/parent/SubjectGradesScreen'),
    },
    GroupGrades: {
      path: 'groups/:groupId/grades',
      roles: STAFF,
      load: () => import('../../screens/teacher/GroupGradesScreen'),
    },
    Subjects: {
      path: 'admin/subjects',
      roles: ['admin'],
      load: () => import('../../screens/admin/SubjectsScreen'),
    },
  },
  tiles: [
    {
      ...look,
      roles: ['parent'],
      order: 40,
      screen: 'Grades',
      status: async () => ({
        default: (await import('../../screens/parent/learning/tiles')).useGradesTile,
      }),
    },
    {
      ...look,
      title: { az: 'Fənlər', en: 'Subjects', ru: 'Предметы' },
      roles: ['admin'],
      order: 90,
      screen: 'Subjects',
    },
  ],
  rosterActions: [{ ...look, order: 30, screen: 'GroupGrades' }],
} satisfies Area;
