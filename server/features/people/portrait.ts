import { eraseFiles, type FileRow } from '../files/store';
import type { SignedInCall } from '../endpoint';
import { changingChild } from './accessChanges';
import { readChild } from './childQueries';
import { childRow } from './children';
import { lockPeople } from './rows';

/** Replaces a child's photo, or with null removes it. The old one leaves the disk too. */
export async function setPortrait(
  call: SignedInCall<'DELETE /children/:id/photo'>,
  file: FileRow | null,
) {
  const { id } = call.params;
  const { photoId: oldId } = await call.commit((change) =>
    changingChild(change, id, async () => {
      const { db } = change;
      await lockPeople(db);
      const child = await childRow(db, id);
      if (file) await db.insertInto('files').values(file).execute();
      await db
        .updateTable('children')
        .set({ photoId: file?.publicId ?? null })
        .where('id', '=', id)
        .execute();
      await db.deleteFrom('files').where('publicId', '=', child.photoId).execute();
      return child;
    }),
  );
  if (oldId) await eraseFiles(call, [oldId]);
  return readChild(call.db, call.actor, id);
}
