import type { Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** A parent's defaults to the chosen child. */
      Notes: { childId?: string } | undefined;
    }
  }
}

export default {} satisfies Area;
