export const FILE_TYPES = ['photo', 'video', 'pdf'] as const;
export type FileType = (typeof FILE_TYPES)[number];

/** `thumb` is for grids, `card` for the width of a phone and `full` for the viewer. */
export const PICTURE_SIZES = ['thumb', 'card', 'full'] as const;
export type PictureSize = (typeof PICTURE_SIZES)[number];

/** What the server sends for each type, whatever format was uploaded. */
export const STORED_FORMATS = {
  photo: { mimeType: 'image/jpeg', extension: 'jpg' },
  video: { mimeType: 'video/mp4', extension: 'mp4' },
  pdf: { mimeType: 'application/pdf', extension: 'pdf' },
} as const;

export const MEGABYTE = 1024 * 1024;
export const BYTE_LIMITS = { photo: 15 * MEGABYTE, video: 100 * MEGABYTE, pdf: 15 * MEGABYTE };
export const VIDEO_SECONDS = 60;
export const TAG_LIMIT = 200;
export const ALBUM_TITLE_LIMIT = 100;

type Measured = { type: FileType; bytes?: number; seconds?: number };

/** A camera that stops at one minute overshoots by a frame or two, so whole seconds count. */
export const wholeSeconds = (seconds: number) => Math.max(1, Math.round(seconds));

/** Which limit a file is past. The phone asks before sending, and the server asks again. */
export function limitProblem({ type, bytes = 0, seconds = 0 }: Measured) {
  if (bytes > BYTE_LIMITS[type]) return `${type}_too_large` as const;
  return wholeSeconds(seconds) > VIDEO_SECONDS ? 'video_too_long' : null;
}

/** A video's length as players show it: `0:07`. */
export const playingTime = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
