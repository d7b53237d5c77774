import type { Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Announcement: { announcementId: string };
    }
  }
}

export default {} satisfies Area;
