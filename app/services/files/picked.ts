import type { FileType } from '@kp/contract/rules/media';
import type { UploadFile } from '../http';

export type PickRequest = {
  /** `camcorder` records a video. `document` offers PDFs and pictures among the device's files. */
  source: 'camera' | 'camcorder' | 'library' | 'document';
  /** Whether the library offers videos too. */
  video?: boolean;
  /** How many may be chosen; one by default. */
  limit?: number;
};

export type PickedFile = UploadFile & { type: FileType; bytes?: number; seconds?: number };

/** No files when the person changed their mind. A failure of the device is thrown. */
export type DevicePicker = (request: PickRequest) => Promise<PickedFile[] | 'denied'>;

export const typeOfMime = (mimeType: string): FileType =>
  mimeType === 'application/pdf' ? 'pdf' : mimeType.startsWith('video/') ? 'video' : 'photo';
