import { request, urlOf } from '../api';
import { fileCall } from './source';

/** A browser's player sends no header, so it gets a cookie that is good for this one file. */
export async function playableSource(publicId: string) {
  await request('POST /files/:publicId/pass', { params: { publicId } });
  return { uri: urlOf('GET /files/:publicId', fileCall(publicId)) };
}
