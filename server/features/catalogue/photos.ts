import { CATALOGUE_LIMITS } from '@kp/contract/rules/catalogue';
import type { Db } from '../../db/tables/index';
import { found, Problem } from '../../platform/errors';
import { endpoint, publicEndpoint } from '../endpoint';
import { sendFile } from '../files/send';
import { eraseFiles, withUpload } from '../files/store';
import { runsBranch } from './branches';
import { revise } from './edition';

const photosOf = (db: Db, branchId: string) =>
  db
    .selectFrom('branchPhotos')
    .selectAll()
    .where('branchId', '=', branchId)
    .orderBy('position')
    .execute();

export const photoEndpoints = [
  publicEndpoint('GET /catalogue/photos/:id/:size', async (call) => {
    const photo = await call.db
      .selectFrom('branchPhotos')
      .innerJoin('branches', 'branches.id', 'branchPhotos.branchId')
      .select('publicId')
      .where('publicId', '=', call.params.id)
      .where('active', '=', true)
      .executeTakeFirst();
    return sendFile(
      call,
      call.reply,
      { ...found(photo), owner: 'catalogue', type: 'photo' },
      call.params.size,
    );
  }),

  endpoint('POST /branches/:id/photos', runsBranch, (call) =>
    withUpload(call, { owner: 'catalogue', types: ['photo'] }, (file) =>
      revise(call.commit, async (db) => {
        const { publicId } = file;
        const branchId = call.params.id;
        const others = await photosOf(db, branchId);
        const limit = CATALOGUE_LIMITS.photos;
        if (others.length >= limit) throw new Problem('gallery_full', { values: { limit } });
        await db.insertInto('files').values(file).execute();
        const position = (others.at(-1)?.position ?? 0) + 1;
        await db.insertInto('branchPhotos').values({ publicId, branchId, position }).execute();
        return { ...file, id: publicId };
      }),
    ),
  ),

  endpoint('PUT /branches/:id/photos', runsBranch, ({ params, body, commit }) =>
    revise(commit, async (db) => {
      const stored = (await photosOf(db, params.id)).map(({ publicId }) => publicId);
      // A photo that a colleague has added meanwhile goes last; one they removed stays gone.
      const order = [...new Set([...body.ids, ...stored])].filter((id) => stored.includes(id));
      for (const [position, publicId] of order.entries()) {
        await db
          .updateTable('branchPhotos')
          .set({ position })
          .where('publicId', '=', publicId)
          .execute();
      }
      return {};
    }),
  ),

  endpoint('DELETE /branches/:id/photos/:photoId', runsBranch, async (call) => {
    const { id, photoId } = call.params;
    await revise(call.commit, async (db) => {
      found(
        await db
          .deleteFrom('branchPhotos')
          .where('publicId', '=', photoId)
          .where('branchId', '=', id)
          .returning('publicId')
          .executeTakeFirst(),
      );
      await db.deleteFrom('files').where('publicId', '=', photoId).execute();
    });
    await eraseFiles(call, [photoId]);
    return {};
  }),
];
