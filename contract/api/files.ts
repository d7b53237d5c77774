import { z } from 'zod';
import { FILE_TYPES, PICTURE_SIZES } from '../rules/media';
import { defineRoutes } from './route';
import { doneOut } from './values';

export const storedFile = z.object({
  publicId: z.string(),
  type: z.enum(FILE_TYPES),
  /** The uploaded name without its extension. */
  name: z.string(),
  bytes: z.number(),
  /** Upright, in pixels; 0 for a PDF. */
  width: z.number(),
  height: z.number(),
  durationSec: z.number().nullable(),
  /** A photo's blurred stand-in, in base64. */
  thumbhash: z.string().nullable(),
});
export type StoredFile = z.infer<typeof storedFile>;

export const fileParams = z.object({ publicId: z.string().regex(/^[\w-]{1,64}$/) });
export const sizeQuery = z.object({ size: z.enum(PICTURE_SIZES).optional() });

export const fileRoutes = defineRoutes({
  'GET /files/:publicId': {
    summary: 'A private photo, video or PDF. Takes range requests.',
    params: fileParams,
    query: sizeQuery,
    reply: 'bytes',
  },
  'POST /files/:publicId/pass': {
    summary: 'Set a short-lived cookie for this one file, since a browser’s player sends no header',
    params: fileParams,
    reply: doneOut,
  },
});
