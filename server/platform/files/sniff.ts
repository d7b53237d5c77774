import type { FileType } from '@kp/contract/rules/media';
import { open } from 'node:fs/promises';

export type Format = { name: string; type: FileType; start: RegExp };

// The first match wins: HEIC shares its container with MP4.
const FORMATS: Format[] = [
  { name: 'JPEG', type: 'photo', start: /^\xff\xd8\xff/ },
  { name: 'PNG', type: 'photo', start: /^\x89PNG\r\n/ },
  { name: 'WebP', type: 'photo', start: /^RIFF.{4}WEBP/s },
  { name: 'HEIC', type: 'photo', start: /^.{4}ftyp(hei[cx]|hev[cx]|m[is]f1)/s },
  { name: 'MP4', type: 'video', start: /^.{4}ftyp(?!qt|avi[fs]|M4A|crx)/s },
  { name: 'MOV', type: 'video', start: /^.{4}ftypqt/s },
  { name: 'PDF', type: 'pdf', start: /^%PDF-/ },
];

export const formatsOf = (types: readonly FileType[]) =>
  FORMATS.filter((format) => types.includes(format.type));

/** A stretch of a file, one character to a byte. */
export async function readStretch(path: string, position: number, length: number) {
  const handle = await open(path);
  const { buffer, bytesRead } = await handle
    .read(Buffer.alloc(length), 0, length, Math.max(0, position))
    .finally(() => handle.close());
  return buffer.toString('latin1', 0, bytesRead);
}

/** The format by the file's first bytes. Its name and declared type are never consulted. */
export async function sniff(path: string) {
  const start = await readStretch(path, 0, 16);
  return FORMATS.find((format) => format.start.test(start));
}
