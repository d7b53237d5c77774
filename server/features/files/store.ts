import type { FileType } from '@kp/contract/rules/media';
import type { FastifyRequest } from 'fastify';
import type { ZodType } from 'zod';
import type { Db, Tables } from '../../db/tables/index';
import type { FileOwner } from '../../db/tables/media';
import type { Context } from '../../live/context';
import { erase, folderOf, newScratchFolder } from '../../platform/files/layout';
import { keepDrawing, keepUpload } from '../../platform/files/prepare';
import { receive } from '../../platform/files/receive';

export type FileRow = Tables['files'];
export type FileContext = Pick<Context, 'db' | 'clock' | 'settings'>;
type UploadCall = FileContext & { request: FastifyRequest };

export const readFileRow = (db: Db, publicId: string) =>
  db.selectFrom('files').selectAll().where('publicId', '=', publicId).executeTakeFirst();

/** Removes bytes from the disk. Call it once the deletion of their rows is committed. */
export async function eraseFiles({ settings }: FileContext, publicIds: readonly string[]) {
  await Promise.all(publicIds.map((publicId) => erase(folderOf(settings.mediaDir, publicId))));
}

type Wanted<Form> = {
  owner: FileOwner;
  types: readonly FileType[];
  /** The route's `form`. Its `clientId` reaches `commit` as a JSON body's does. */
  form?: ZodType<Form>;
  /** May refuse by the form, before any work is spent on the file. */
  check?: (form: Form) => Promise<unknown>;
};

async function takeUpload<Form>(call: UploadCall, { types, form: schema, check }: Wanted<Form>) {
  const { mediaDir } = call.settings;
  const scratch = await newScratchFolder(mediaDir);
  try {
    const { fields, upload } = await receive(call.request, scratch, types);
    const form = schema?.parse(fields) as Form;
    call.request.body = form;
    await check?.(form);
    return { form, file: await keepUpload(mediaDir, upload, types) };
  } finally {
    await erase(scratch);
  }
}

/**
 * Puts a request's file safely on disk, then lets `save` insert its `files` row along with what owns
 * it. If no row is committed, as after a refusal or a repeated `clientId`, the bytes go too.
 */
export async function withUpload<Result, Form = undefined>(
  call: UploadCall,
  wanted: Wanted<Form>,
  save: (file: FileRow, form: Form) => Promise<Result>,
) {
  const { file, form } = await takeUpload(call, wanted);
  try {
    return await save({ ...file, owner: wanted.owner, createdAt: call.clock.now() }, form);
  } finally {
    if (!(await readFileRow(call.db, file.publicId))) await eraseFiles(call, [file.publicId]);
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
