import type {} from '@fastify/multipart';
import { BYTE_LIMITS, MEGABYTE, type FileType } from '@kp/contract/rules/media';
import type { FastifyRequest } from 'fastify';
import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { Problem } from '../errors';
import type { Upload } from './prepare';

const FORM_LIMITS = { files: 1, fields: 20, fieldSize: 64 * 1024 };

/** Only the disk's own failures are ours. The rest is a request that broke off or makes no sense. */
const blame = (error: NodeJS.ErrnoException) =>
  error instanceof Problem || (error.syscall && error.code !== 'ECONNRESET')
    ? error
    : new Problem('malformed');

/** Streams a multipart request's one file into `folder`. Its fields may come before or after it. */
export async function receive(request: FastifyRequest, folder: string, types: readonly FileType[]) {
  const largest = types.reduce((a, b) => (BYTE_LIMITS[b] > BYTE_LIMITS[a] ? b : a));
  const fileSize = BYTE_LIMITS[largest];
  const tooLarge = new Problem(`${largest}_too_large`, { field: 'file' });
  if (Number(request.headers['content-length']) > fileSize + MEGABYTE) throw tooLarge;

  const fields: Record<string, unknown> = {};
  let upload: Upload | undefined;
  async function readParts() {
    const options = { limits: { ...FORM_LIMITS, fileSize }, throwFileSizeLimit: false };
    for await (const part of request.parts(options)) {
      if (part.type === 'field') {
        const { fieldname, value } = part;
        fields[fieldname] = typeof value === 'string' ? value : JSON.stringify(value);
        continue;
      }
      upload = { path: join(folder, 'upload'), name: part.filename ?? '' };
      part.file.once('limit', () => part.file.destroy(tooLarge));
      await pipeline(part.file, createWriteStream(upload.path));
      if (part.file.truncated) throw tooLarge;
    }
  }
  if (request.isMultipart()) await readParts().catch((error) => Promise.reject(blame(error)));
  if (!upload) throw new Problem('file_missing', { field: 'file' });
  return { fields, upload };
}
