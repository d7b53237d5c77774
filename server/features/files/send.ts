import { send } from '@fastify/send';
import type { PictureSize } from '@kp/contract/rules/media';
import type { FastifyReply } from 'fastify';
import { Problem } from '../../platform/errors';
import { folderOf, variantName } from '../../platform/files/layout';
import type { FileContext, FileRow } from './store';

/** A private file leaves no copy in a browser or proxy.  */
const cachingOf = ({ owner }: Pick<FileRow, 'owner'>) =>
  owner === 'catalogue' ? 'private, no-cache' : 'private, no-store';

/** Streams a file, or the range that the request asks for. The caller has checked access. */
export async function sendFile(
  { settings }: FileContext,
  reply: FastifyReply,
  file: Pick<FileRow, 'publicId' | 'owner' | 'type'>,
  size?: PictureSize,
) {
  const { statusCode, headers, stream } = await send(
    reply.request.raw,
    variantName(file.type, size),
    { root: folderOf(settings.mediaDir, file.publicId), cacheControl: false },
  );
  if (statusCode === 404) throw new Problem('not_found');
  // A PDF can hold scripts, so a browser saves it and never shows it as a page of ours.
  if (file.type === 'pdf') {
    reply.header('content-disposition', 'attachment');
  }
  return reply
    .code(statusCode)
    .headers({ ...headers, 'cache-control': cachingOf(file) })
    .send(stream);
}
