import { sql, type SqlBool } from 'kysely';
import type { Viewer } from './actor';
import { ruleOn, visibleRows } from './rules';
import { seesChild, seesGroup } from './visibility';

/** Whether the row of `albums` belongs to this member of staff's groups or children. */
function runsAlbum(viewer: Viewer) {
  if (viewer.role === 'parent') return sql<SqlBool>`1 = 0`;
  return sql<SqlBool>`(${seesGroup(viewer, 'albums.groupId')} or ${seesChild(viewer, 'albums.childId')})`;
}

const runsAlbumOfItem = (viewer: Viewer) => sql<SqlBool>`exists (select 1 from "albums"
  where "albums"."id" = "mediaItems"."albumId" and ${runsAlbum(viewer)})`;

/**
 * A row of `mediaItems` shows to whoever sees a child tagged in it. An untagged one is for the
 * album's staff.
 */
export function seesItem(viewer: Viewer) {
  const tags = sql`select 1 from "mediaTags" "vm" where "vm"."itemId" = "mediaItems"."id"`;
  const tagged = sql<SqlBool>`exists (${tags} and ${seesChild(viewer, 'vm.childId')})`;
  if (viewer.role === 'parent') return tagged;
  return sql<SqlBool>`(${tagged} or (not exists (${tags}) and ${runsAlbumOfItem(viewer)}))`;
}

const seesAlbum = (viewer: Viewer) => sql<SqlBool>`(${runsAlbum(viewer)} or exists (
  select 1 from "mediaTags" "vm"
  where "vm"."albumId" = "albums"."id" and ${seesChild(viewer, 'vm.childId')}))`;

export const canRunAlbum = visibleRows('albums', runsAlbum);

export const onSeenAlbum = ruleOn(visibleRows('albums', seesAlbum));
export const onRunAlbum = ruleOn(canRunAlbum);
export const onRunItem = ruleOn(
  visibleRows('mediaItems', (viewer) => sql`${runsAlbumOfItem(viewer)} and ${seesItem(viewer)}`),
);
