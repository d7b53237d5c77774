import type { Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Inbox: undefined;
    }
  }
}

export default {} satisfies Area;
