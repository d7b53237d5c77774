import { STORED_FORMATS, type FileType, type PictureSize } from '@kp/contract/rules/media';
import { mkdir, mkdtemp, open, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Uploads are worked on here, on the same disk, so that one rename makes them permanent. */
export const INCOMING = 'incoming';

/** A file and its smaller sizes share one folder. */
export const folderOf = (mediaDir: string, publicId: string) =>
  join(mediaDir, publicId.slice(0, 2), publicId);

export const variantName = (type: FileType, size: PictureSize = 'full') =>
  type === 'photo' && size !== 'full' ? `${size}.webp` : `full.${STORED_FORMATS[type].extension}`;

export const erase = (path: string) => rm(path, { recursive: true, force: true });

export async function newScratchFolder(mediaDir: string) {
  await mkdir(join(mediaDir, INCOMING), { recursive: true });
  return mkdtemp(join(mediaDir, INCOMING, 'upload-'));
}

async function flush(path: string) {
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Moves a finished folder into place. Once this returns, a power cut cannot lose it. */
export async function publish(scratch: string, mediaDir: string, publicId: string) {
  const folder = folderOf(mediaDir, publicId);
  await Promise.all((await readdir(scratch)).map((name) => flush(join(scratch, name))));
  await mkdir(dirname(folder), { recursive: true });
  await rename(scratch, folder);
  await Promise.all([folder, dirname(folder), mediaDir].map(flush));
}
