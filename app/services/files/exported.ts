import type { StoredFile } from '@kp/contract/api/files';
import { STORED_FORMATS } from '@kp/contract/rules/media';

export type FileRef = Pick<StoredFile, 'publicId' | 'type'> & { name?: string };

/** The ways in which a file leaves the app. A failure is thrown. */
export type FileExporter = {
  share(file: FileRef): Promise<void>;
  /** `downloaded` is a browser's way, which tells the person itself. */
  save(file: FileRef): Promise<'saved' | 'downloaded' | 'denied'>;
  open(file: FileRef): Promise<void>;
};

export const exportedName = ({ publicId, type, name }: FileRef) =>
  `${name || `${type}-${publicId.slice(0, 8)}`}.${STORED_FORMATS[type].extension}`;
