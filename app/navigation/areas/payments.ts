import type { Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Payments: undefined;
    }
  }
}

export default {} satisfies Area;
