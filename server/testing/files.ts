import { readdir } from 'node:fs/promises';
import sharp from 'sharp';

export { heic } from './media/heic';
export { PLACE, video } from './media/video';

/** A plain picture. A JPEG or WebP carries a place and `orientation`, as a phone's would. */
export const photo = ({
  width = 80,
  height = 60,
  format = 'jpeg' as 'jpeg' | 'png' | 'webp',
  orientation = 1,
  background = 'orange',
} = {}) =>
  sharp({ create: { width, height, channels: 3, background } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 24/1 33/1' } })
    .withMetadata({ orientation })
    .toFormat(format)
    .toBuffer();

export const pdf = () =>
  Buffer.from(
    '%PDF-1.4\n1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj\n' +
      '2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj\n' +
      '3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 200 200]>>endobj\n' +
      'trailer<</Root 1 0 R>>\n%%EOF\n',
  );

export function formOf(fields: object, bytes: Buffer | null, name = 'IMG_0001.jpg') {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) {
    form.append(field, typeof value === 'string' ? value : JSON.stringify(value));
  }
  if (bytes) form.append('file', new Blob([new Uint8Array(bytes)]), name);
  return form;
}

/** `{ body, headers }` of a multipart request, as a row of the access table returns them. */
export async function multipart(...form: Parameters<typeof formOf>) {
  const encoded = new Response(formOf(...form));
  const headers = { 'content-type': encoded.headers.get('content-type') };
  return { body: Buffer.from(await encoded.arrayBuffer()), headers };
}

export async function upload<Reply>(
  client: { post(path: string, body: Buffer, headers: object): Reply },
  path: string,
  ...form: Parameters<typeof formOf>
) {
  const { body, headers } = await multipart(...form);
  return client.post(path, body, headers);
}

/** Every file under the server's media folder. */
export async function filesOnDisk({ settings }: { settings: { mediaDir: string } }) {
  const entries = await readdir(settings.mediaDir, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}
