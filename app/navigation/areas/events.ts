import type { Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Calendar: undefined;
      EventDetail: { eventId: string };
    }
  }
}

export default {} satisfies Area;
