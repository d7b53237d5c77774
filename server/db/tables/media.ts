import type { StoredFile } from '@kp/contract/api/files';
import type { CalendarDate } from '@kp/contract/rules/time';

/** What a file belongs to, which decides who may open it. */
export type FileOwner = 'album' | 'portrait' | 'chat' | 'homework' | 'catalogue';

export interface MediaTables {
  files: StoredFile & { owner: FileOwner; createdAt: string };
  albums: {
    id: string;
    groupId: string | null;
    childId: string | null;
    /** Empty on a day's album until someone names it. */
    title: string;
    /** Set on the album that a group's uploads of that day go to by default. */
    date: CalendarDate | null;
    createdAt: string;
    updatedAt: string;
  };
  mediaItems: {
    id: string;
    albumId: string;
    publicId: string;
    uploadedBy: string;
    createdAt: string;
  };
  /** `albumId` and `createdAt` repeat the item's, so that a child's lists read one index. */
  mediaTags: { itemId: string; childId: string; albumId: string; createdAt: string };
}
