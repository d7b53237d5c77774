import { onFile } from '../../access/files';
import { found } from '../../platform/errors';
import { endpoint } from '../endpoint';
import { readFilePass, setFilePass } from './pass';
import { sendFile } from './send';
import { readFileRow } from './store';

export const fileEndpoints = [
  endpoint(
    'GET /files/:publicId',
    onFile,
    async (call) => {
      const file = found(await readFileRow(call.db, call.params.publicId));
      return sendFile(call, call.reply, file, call.query.size);
    },
    { tokenWithoutHeader: readFilePass },
  ),
  endpoint('POST /files/:publicId/pass', onFile, async ({ reply, params }) => {
    setFilePass(reply, params.publicId);
    return {};
  }),
];
