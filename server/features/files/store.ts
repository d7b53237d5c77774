import type { FileType } from '@kp/contract/rules/media';
import type { Db, Tables } from '../../db/tables/index';
import type { FileOwner } from '../../db/tables/media';
import type { Clock } from '../../platform/clock';
import { erase, folderOf } from '../../platform/files/layout';
import { keepDrawing, keepUpload, type Upload } from '../../platform/files/prepare';
import type { Settings } from '../../platform/settings';

export type FileRow = Tables['files'];
export type FileContext = { db: Db; clock: Clock; settings: Settings };

export const readFileRow = (db: Db, publicId: string) =>
  db.selectFrom('files').selectAll().where('publicId', '=', publicId).executeTakeFirst();

/** Removes bytes from the disk. Call it once the deletion of their rows is committed. */
export async function eraseFiles({ settings }: FileContext, publicIds: readonly string[]) {
  await Promise.all(publicIds.map((publicId) => erase(folderOf(settings.mediaDir, publicId))));
}

/**
 * Puts an upload safely on disk, then lets `save` insert its `files` row along with what owns it.
 * If no row is committed, as after a refusal or a repeated `clientId`, the bytes go too.
 */
export async function withUpload<Result>(
  context: FileContext,
  upload: Upload,
  { owner, types }: { owner: FileOwner; types: readonly FileType[] },
  save: (file: FileRow) => Promise<Result>,
) {
  const file = await keepUpload(context.settings.mediaDir, upload, types);
  try {
    return await save({ ...file, owner, createdAt: context.clock.now() });
  } finally {
    if (!(await readFileRow(context.db, file.publicId))) await eraseFiles(context, [file.publicId]);
  }
}

/** Stores a picture that the server made, such as SVG text, and gives the row to insert. */
export async function storeBytes(
  { settings, clock }: FileContext,
  drawing: Buffer | string,
  owner: FileOwner,
): Promise<FileRow> {
  return { ...(await keepDrawing(settings.mediaDir, drawing)), owner, createdAt: clock.now() };
}
