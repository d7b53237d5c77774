import { once } from 'node:events';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { startWorker } from '../../platform/workers';
import type { Job } from '../job';

const NIGHTLY = /^nightly-\d{4}-\d\d-\d\d\.tar$/;
const FROM = '02:00';

export const nightlyBackupJob: Job = {
  name: 'nightly backup',
  // Hourly, so that a failed or missed night is made up the same day.
  pattern: '0 * * * *',
  slow: true,
  async run({ clock, settings }) {
    const { kind, databaseUrl, backupsKept, dataDir } = settings;
    const { date, time } = clock.local();
    if (kind === 'demo' || databaseUrl === ':memory:' || backupsKept === 0 || time < FROM) return;

    const folder = join(dataDir, 'backups');
    await mkdir(folder, { recursive: true });
    const present = await readdir(folder);
    const name = `nightly-${date}.tar`;
    if (present.includes(name)) return;

    const workerData = { settings, file: join(folder, name) };
    await once(startWorker('jobs/backups/backup', { workerData }), 'exit');
    const earlier = present.filter((one) => NIGHTLY.test(one)).sort();
    const interrupted = present.filter((one) => one.startsWith('.backup-'));
    for (const old of [...earlier.reverse().slice(backupsKept - 1), ...interrupted]) {
      await rm(join(folder, old), { recursive: true, force: true });
    }
  },
};
