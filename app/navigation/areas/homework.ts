import type { Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Homework: undefined;
      HomeworkDetail: { homeworkId: string };
    }
  }
}

export default {} satisfies Area;
