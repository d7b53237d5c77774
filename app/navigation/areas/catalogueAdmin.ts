import type { Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      CatalogueAdmin: undefined;
    }
  }
}

export default {} satisfies Area;
