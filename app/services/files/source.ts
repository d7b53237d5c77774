import type { PictureSize } from '@kp/contract/rules/media';
import { urlOf } from '../http';
import { freshAccessToken } from '../session';

export const fileCall = (publicId: string, size?: PictureSize) => ({
  params: { publicId },
  query: { size },
});

/** What the phone's image, video and download modules need to fetch a private file themselves. */
export const sourceWith = (token: string, publicId: string, size?: PictureSize) => ({
  uri: urlOf('GET /files/:publicId', fileCall(publicId, size)),
  headers: { Authorization: `Bearer ${token}` },
});

export const freshSource = async (publicId: string) =>
  sourceWith(await freshAccessToken(), publicId);
