import type { MediaItem } from '@kp/contract/api/media';
import { sql, type SqlBool } from 'kysely';
import type { Viewer } from '../../access/actor';
import { seesItem } from '../../access/media';
import { seesChild } from '../../access/visibility';
import { readPage } from '../../db/helpers';
import type { Db } from '../../db/tables/index';
import { found } from '../../platform/errors';

const ITEMS_PER_PAGE = 60;

export const taggedWith = (childId: string) => sql<SqlBool>`exists (select 1 from "mediaTags"
  where "mediaTags"."itemId" = "mediaItems"."id" and "mediaTags"."childId" = ${childId})`;

const itemsWithFiles = (db: Db) =>
  db
    .selectFrom('mediaItems')
    .innerJoin('files', 'files.publicId', 'mediaItems.publicId')
    .selectAll('mediaItems')
    .select(['type', 'bytes', 'width', 'height', 'durationSec', 'thumbhash']);

/** Nobody learns of a tagged child whom they may not see. */
async function withTags(db: Db, viewer: Viewer, items: Omit<MediaItem, 'childIds'>[]) {
  const byItem = new Map<string, string[]>(items.map(({ id }) => [id, []]));
  if (items.length === 0) return [];
  const tags = await db
    .selectFrom('mediaTags')
    .select(['itemId', 'childId'])
    .where('itemId', 'in', [...byItem.keys()])
    .where(seesChild(viewer, 'mediaTags.childId'))
    .execute();
  for (const { itemId, childId } of tags) byItem.get(itemId)?.push(childId);
  return items.map((item) => ({ ...item, childIds: byItem.get(item.id) ?? [] }));
}

export async function readItem(db: Db, viewer: Viewer, id: string) {
  const items = await itemsWithFiles(db).where('id', '=', id).execute();
  return found((await withTags(db, viewer, items))[0]);
}

export async function itemsOfAlbum(
  db: Db,
  viewer: Viewer,
  albumId: string,
  { childId, cursor }: { childId?: string; cursor?: string },
) {
  const items = itemsWithFiles(db)
    .where('albumId', '=', albumId)
    .where(childId ? taggedWith(childId) : seesItem(viewer));
  const by = ['mediaItems.createdAt', 'id'];
  const page = await readPage(items, { by, direction: 'desc', cursor, size: ITEMS_PER_PAGE });
  return { ...page, items: await withTags(db, viewer, page.items) };
}
