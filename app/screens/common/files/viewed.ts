import type { FileType } from '@kp/contract/rules/media';
import type { ReactNode } from 'react';

/** What a thumbnail and the viewer need of a photo or video. */
export type Viewed = {
  publicId: string;
  type: FileType;
  thumbhash?: string | null;
  durationSec?: number | null;
  createdAt?: string;
};

export type ViewerProps<Item extends Viewed> = {
  items: readonly Item[];
  /** The index to open at. */
  startAt: number;
  onClose: () => void;
  /** Given while the list has more pages, and called near its last item. */
  onEndReached?: () => void;
  /** More under the picture, such as a teacher's controls. */
  renderExtra?: (item: Item) => ReactNode;
};
