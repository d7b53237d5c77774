import type { Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Grades: undefined;
      SubjectGrades: { subjectId: string };
    }
  }
}

export default {} satisfies Area;
