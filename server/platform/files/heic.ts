import decodeHeic from 'heic-decode';
import { readFile } from 'node:fs/promises';
import { Problem } from '../errors';
import { PIXEL_LIMIT, writePictures } from './pictures';

/** The decoder turns the picture upright itself. */
export async function writeHeicPictures(source: string, folder: string) {
  const [image] = await decodeHeic.all({ buffer: await readFile(source) });
  if (!image) throw new Problem('file_damaged');
  // The library gives each image's size before decoding it, which its types leave out.
  const size = image as typeof image & { width: number; height: number };
  if (size.width * size.height > PIXEL_LIMIT) throw new Problem('photo_too_many_pixels');
  const { data, width, height } = await image.decode();
  return writePictures(Buffer.from(data.buffer), folder, { width, height, channels: 4 });
}
