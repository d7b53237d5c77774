import { uploadForm } from '@kp/contract/api/media';
import type { z } from 'zod';
import { STAFF } from '../../access/actor';
import { onRunAlbum, onRunItem } from '../../access/media';
import { requireRecord } from '../../access/gate';
import { allOf, anyOf, onChild, onGroup } from '../../access/rules';
import { lockKeys } from '../../db/helpers';
import { newId } from '../../db/values';
import { found } from '../../platform/errors';
import { endpoint, type SignedInCall } from '../endpoint';
import { fileEndpoints } from '../files/routes';
import { eraseFiles, withUpload, type FileRow } from '../files/store';
import { albumEndpoints } from './albumRoutes';
import { albumOfToday, readAlbum } from './albums';
import { readItem } from './items';
import { addTags, removeTags, tagsFor } from './tags';

type UploadForm = z.output<typeof uploadForm>;

const onUploadForm = allOf<UploadForm>(
  onRunAlbum(STAFF, (form) => form.albumId ?? []),
  onGroup(STAFF, (form) => form.groupId ?? []),
  onChild(STAFF, (form) => form.childIds ?? []),
);

const addItem = ({ actor, commit }: SignedInCall<'POST /media'>, file: FileRow, form: UploadForm) =>
  commit(async (change) => {
    const { db } = change;
    const album = form.albumId
      ? await readAlbum(db, form.albumId)
      : await albumOfToday(change, found(form.groupId));
    const { publicId, createdAt, type } = file;
    const item = { id: newId(), albumId: album.id, publicId, uploadedBy: actor.id, createdAt };
    await db.insertInto('files').values(file).execute();
    await db.insertInto('mediaItems').values(item).execute();
    await db.updateTable('albums').set('updatedAt', createdAt).where('id', '=', album.id).execute();
    await addTags(change, album, { ...item, type }, tagsFor(album, form.childIds));
    return readItem(db, actor, item.id);
  });

export const mediaEndpoints = [
  ...fileEndpoints,
  ...albumEndpoints,

  endpoint('POST /media', anyOf(STAFF), (call) =>
    withUpload(
      call,
      {
        owner: 'album',
        types: ['photo', 'video'],
        form: uploadForm,
        check: (form) => requireRecord(onUploadForm, call.db, call.actor, form),
      },
      (file, form) => addItem(call, file, form),
    ),
  ),

  endpoint(
    'PATCH /media/:id',
    allOf(
      onRunItem(STAFF, ({ params }) => params.id),
      onChild(STAFF, ({ body }) => body.childIds),
    ),
    ({ actor, params, body, commit }) =>
      commit(async (change) => {
        const { db } = change;
        await lockKeys(db, [`media ${params.id}`]);
        // These are the tags that the caller sees, so those of children who have left stay.
        const item = await readItem(db, actor, params.id);
        const album = await readAlbum(db, item.albumId);
        const wanted = tagsFor(album, body.childIds);
        const added = wanted.filter((id) => !item.childIds.includes(id));
        const removed = item.childIds.filter((id) => !wanted.includes(id));
        await addTags(change, album, item, added);
        await removeTags(change, item, removed);
        return { ...item, childIds: wanted };
      }),
  ),

  endpoint(
    'DELETE /media/:id',
    onRunItem(STAFF, ({ params }) => params.id),
    async (call) => {
      const { id } = call.params;
      const publicId = await call.commit(async (change) => {
        const { db } = change;
        await lockKeys(db, [`media ${id}`]);
        const item = await readItem(db, call.actor, id);
        const tags = await db
          .selectFrom('mediaTags')
          .selectAll()
          .where('itemId', '=', id)
          .execute();
        await removeTags(
          change,
          item,
          tags.map(({ childId }) => childId),
        );
        await db.deleteFrom('mediaItems').where('id', '=', id).execute();
        await db.deleteFrom('files').where('publicId', '=', item.publicId).execute();
        return item.publicId;
      });
      await eraseFiles(call, [publicId]);
      return {};
    },
  ),
];
