import type { Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Menu: undefined;
    }
  }
}

export default {} satisfies Area;
