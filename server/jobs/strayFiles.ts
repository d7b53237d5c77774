import { DAY_MS } from '@kp/contract/rules/time';
import { mkdir, readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../live/context';
import { erase, INCOMING } from '../platform/files/layout';
import type { Job } from './job';

/** No upload under way is a day old. One that finished meanwhile is simply gone. */
async function eraseIfOld(path: string, { clock }: Context) {
  const info = await stat(path).catch(() => null);
  if (info && info.mtimeMs < clock.realMs() - DAY_MS) await erase(path);
}

/**
 * Clears the half-received uploads that a killed server leaves. Finished files are never swept: after
 * a start on the wrong database, every one of them would look unlisted.
 */
export const strayFilesJob: Job = {
  name: 'stray files',
  pattern: '40 3 * * *',
  async run(context) {
    const incoming = join(context.settings.mediaDir, INCOMING);
    await mkdir(incoming, { recursive: true });
    for (const name of await readdir(incoming)) await eraseIfOld(join(incoming, name), context);
  },
};
