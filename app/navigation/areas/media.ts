import type { Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Albums: { groupId?: string } | undefined;
      Album: { albumId: string };
    }
  }
}

export default {} satisfies Area;
