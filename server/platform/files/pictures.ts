import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp, { type Raw } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { Problem } from '../errors';
import { variantName } from './layout';

export const PIXEL_LIMIT = 110_000_000;
const LONG_SIDE = { full: 2560, card: 1000, thumb: 480, hash: 64 };

// Each picture is read once, and the other cores belong to the routes.
sharp.cache(false);
sharp.concurrency(1);

const within = (side: number) =>
  ({ width: side, height: side, fit: 'inside', withoutEnlargement: true }) as const;

async function decode(source: string | Buffer, raw?: Raw) {
  try {
    return await sharp(source, { raw, failOn: 'error', limitInputPixels: PIXEL_LIMIT })
      .autoOrient()
      .resize(within(LONG_SIDE.full))
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
  } catch (error) {
    throw new Problem(/pixel limit/.test(`${error}`) ? 'photo_too_many_pixels' : 'file_damaged');
  }
}

/** Writes every size from bare pixels, so that no tag of the original, location included, survives. */
export async function writePictures(source: string | Buffer, folder: string, raw?: Raw) {
  const { data, info } = await decode(source, raw);
  const { width, height, channels } = info;
  const pixels = () => sharp(data, { raw: { width, height, channels } });
  const full = await pixels().jpeg({ quality: 85 }).toBuffer();
  await writeFile(join(folder, variantName('photo')), full);
  for (const size of ['card', 'thumb'] as const) {
    const small = await pixels().resize(within(LONG_SIDE[size])).webp({ effort: 2 }).toBuffer();
    await writeFile(join(folder, variantName('photo', size)), small);
  }
  const tiny = await pixels()
    .resize(within(LONG_SIDE.hash))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const hash = rgbaToThumbHash(tiny.info.width, tiny.info.height, tiny.data);
  return { width, height, thumbhash: Buffer.from(hash).toString('base64') };
}
