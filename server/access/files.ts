import { sql, type Expression, type SqlBool } from 'kysely';
import type { FileOwner } from '../db/tables/media';
import { EVERYONE, type Viewer } from './actor';
import { seesHomework } from './homework';
import { seesMessage } from './chat';
import { seesItem } from './media';
import type { AccessRule } from './rules';
import { administers, seesChild } from './visibility';

/** Whether a row of the column's table holds the file, and the viewer `sees` that row. */
const heldBy =
  (column: `${string}.${string}`, sees: (viewer: Viewer) => Expression<SqlBool>) =>
  (viewer: Viewer, publicId: string) =>
    sql`select 1 from ${sql.table(column.slice(0, column.indexOf('.')))}
      where ${sql.ref(column)} = ${publicId} and ${sees(viewer)}`;

/** A file opens for whoever sees the record that holds it. Guests have a route of their own. */
const HOLDERS: Partial<Record<FileOwner, ReturnType<typeof heldBy>>> = {
  album: heldBy('mediaItems.publicId', seesItem),
  homework: heldBy('homeworkFiles.publicId', (viewer) =>
    seesHomework(viewer, 'homeworkFiles.homeworkId'),
  ),
  chat: heldBy('messages.imageId', seesMessage),
  catalogue: heldBy('branchPhotos.publicId', ({ id }) => administers(id, 'branchPhotos.branchId')),
  portrait: heldBy('children.photoId', (viewer) => seesChild(viewer, 'children.id')),
};

export const onFile: AccessRule<{ params: { publicId: string } }> = {
  roles: EVERYONE,
  async allows(db, actor, { params: { publicId } }) {
    const file = await db
      .selectFrom('files')
      .select('owner')
      .where('publicId', '=', publicId)
      .executeTakeFirst();
    const holders = await (file && HOLDERS[file.owner])?.(actor, publicId).execute(db);
    return Boolean(holders?.rows.length);
  },
};
