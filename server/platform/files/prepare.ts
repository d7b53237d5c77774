import type { StoredFile } from '@kp/contract/api/files';
import { limitProblem, type FileType } from '@kp/contract/rules/media';
import { randomUUID } from 'node:crypto';
import { link, stat } from 'node:fs/promises';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { Problem } from '../errors';
import type { Measures } from './convert.worker';
import { convertApart } from './converter';
import { erase, newScratchFolder, publish, variantName } from './layout';
import { formatsOf, readStretch, sniff, type Format } from './sniff';

/** A received file, waiting on disk. */
export type Upload = { path: string; name: string };

const NAME_LIMIT = 100;
const PDF_TAIL_BYTES = 2048;

// A lane each, so that a photo never waits behind a queue of videos.
const pictureLane = pLimit(1);
const processLane = pLimit(1);

const refuse = (...[code, options]: ConstructorParameters<typeof Problem>) =>
  new Problem(code, { field: 'file', ...options });

const bareName = (name: string) =>
  Array.from(name.replace(/\.\w{1,5}$/, '').replace(/[\p{C}\\/:*?"<>|]/gu, ''))
    .slice(0, NAME_LIMIT)
    .join('')
    .trim();

const drawPictures = (source: string | Buffer, folder: string) =>
  pictureLane(async () => (await import('./pictures')).writePictures(source, folder));

async function keepPdf(path: string, bytes: number, folder: string) {
  const tail = await readStretch(path, bytes - PDF_TAIL_BYTES, PDF_TAIL_BYTES);
  if (!tail.includes('%%EOF')) throw refuse('file_damaged');
  await link(path, join(folder, variantName('pdf')));
  return { width: 0, height: 0 };
}

function write({ name, type }: Format, path: string, bytes: number, folder: string) {
  if (type === 'pdf') return keepPdf(path, bytes, folder);
  if (type === 'photo' && name !== 'HEIC') return drawPictures(path, folder);
  return processLane(() => convertApart(type === 'video' ? type : 'heic', path, folder));
}

async function keep(
  mediaDir: string,
  { type, name }: Pick<StoredFile, 'type' | 'name'>,
  fill: (folder: string) => Promise<Measures>,
): Promise<StoredFile> {
  const scratch = await newScratchFolder(mediaDir);
  try {
    const measures = await fill(scratch);
    const { size } = await stat(join(scratch, variantName(type)));
    const publicId = randomUUID();
    await publish(scratch, mediaDir, publicId);
    return { publicId, type, name, bytes: size, durationSec: null, thumbhash: null, ...measures };
  } finally {
    await erase(scratch);
  }
}

/** Checks an upload by its content and writes what will be served. The upload itself is not kept. */
export async function keepUpload(mediaDir: string, upload: Upload, types: readonly FileType[]) {
  const { size } = await stat(upload.path);
  if (size === 0) throw refuse('file_missing');
  const format = await sniff(upload.path);
  if (!format || !types.includes(format.type)) {
    const formats = formatsOf(types).map(({ name }) => name);
    throw refuse('file_type_refused', { values: { formats: formats.join(', ') } });
  }
  const tooLarge = limitProblem({ type: format.type, bytes: size });
  if (tooLarge) throw refuse(tooLarge);
  return keep(mediaDir, { type: format.type, name: bareName(upload.name) }, (folder) =>
    write(format, upload.path, size, folder),
  );
}

/** For pictures that the server draws itself, which may be SVG. */
export const keepDrawing = (mediaDir: string, drawing: Buffer | string) =>
  keep(mediaDir, { type: 'photo', name: '' }, (folder) =>
    drawPictures(Buffer.from(drawing), folder),
  );
