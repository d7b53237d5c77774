import { z } from 'zod';
import { ALBUM_TITLE_LIMIT, TAG_LIMIT } from '../rules/media';
import { fileRoutes, storedFile } from './files';
import { defineRoutes } from './route';
import { dateOut, doneOut, id, idParams, pageOf, pageQuery, text } from './values';

export const mediaItem = storedFile.omit({ name: true }).extend({
  id: z.string(),
  albumId: z.string(),
  /** A parent sees only their own children here. */
  childIds: z.array(z.string()),
  uploadedBy: z.string(),
  createdAt: z.string(),
});
export type MediaItem = z.infer<typeof mediaItem>;

const album = z.object({
  id: z.string(),
  groupId: z.string().nullable(),
  childId: z.string().nullable(),
  /** Empty on a day's album that nobody has named. */
  title: z.string(),
  date: dateOut.nullable(),
  createdAt: z.string(),
});
export type Album = z.infer<typeof album>;

/** The count, the cover and `updatedAt` come from the items that the caller may see. */
const albumCard = album.extend({
  updatedAt: z.string(),
  itemCount: z.number(),
  cover: storedFile.pick({ publicId: true, thumbhash: true }).nullable(),
});
export type AlbumCard = z.infer<typeof albumCard>;

export const albumName = z.object({ title: text(ALBUM_TITLE_LIMIT) });
export const newAlbum = albumName.extend({ groupId: id.nullish(), childId: id.nullish() });

const childIds = z
  .array(id)
  .max(TAG_LIMIT)
  .transform((ids) => [...new Set(ids)]);

export const itemTags = z.object({ childIds });

const jsonText = z.string().transform((value, context): unknown => {
  try {
    return JSON.parse(value || '[]');
  } catch {
    context.addIssue({ code: 'custom', message: 'tags_invalid' });
    return z.NEVER;
  }
});

export const uploadForm = z
  .object({
    albumId: id.optional(),
    /** In place of `albumId`: the group's album for today, made if there is none. */
    groupId: id.optional(),
    childIds: jsonText.pipe(childIds).optional(),
    clientId: id.optional(),
  })
  .refine((form) => form.albumId ?? form.groupId, { message: 'required', path: ['albumId'] });

export const mediaRoutes = defineRoutes({
  ...fileRoutes,
  'GET /children/:id/albums': {
    summary: 'Albums that hold items tagged with a child, latest first',
    params: idParams,
    query: pageQuery,
    reply: pageOf(albumCard),
  },
  'GET /groups/:id/albums': {
    summary: 'A group’s albums and its children’s own, latest first',
    params: idParams,
    query: pageQuery,
    reply: pageOf(albumCard),
  },
  'POST /albums': {
    summary: 'Create an album for a group or for one child',
    body: newAlbum
      .extend({ clientId: id.optional() })
      .refine(({ groupId, childId }) => !groupId !== !childId, {
        message: 'album_owner_invalid',
        path: ['groupId'],
      }),
    reply: album,
  },
  'GET /albums/:id': { summary: 'One album', params: idParams, reply: album },
  'PATCH /albums/:id': {
    summary: 'Rename an album',
    params: idParams,
    body: albumName,
    reply: album,
  },
  'DELETE /albums/:id': { summary: 'Remove an empty album', params: idParams, reply: doneOut },
  'GET /albums/:id/items': {
    summary: 'An album’s items, newest first. `childId` keeps those tagged with one child.',
    params: idParams,
    query: pageQuery.extend({ childId: id.optional() }),
    reply: pageOf(mediaItem),
  },
  'POST /media': { summary: 'Upload a photo or video', form: uploadForm, reply: mediaItem },
  'PATCH /media/:id': {
    summary: 'Change which children an item is tagged with',
    params: idParams,
    body: itemTags,
    reply: mediaItem,
  },
  'DELETE /media/:id': { summary: 'Delete an item and its file', params: idParams, reply: doneOut },
});
