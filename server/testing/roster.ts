import { vi } from 'vitest';
import { upload } from './files';

export const HEADER =
  'First name,Last name,Date of birth,Group,Monthly fee,Parent name,Parent phone';

export const rosterCsv = (...rows) => [HEADER, ...rows].join('\n');

export const finishedRun = (client) =>
  vi.waitUntil(
    async () => {
      const { body } = await client.get('/roster-import');
      return body.state !== 'running' && body;
    },
    { timeout: 50_000, interval: 10 },
  );

export const previewRoster = (client, file, fields = {}) =>
  upload(client, '/roster-import/preview', fields, Buffer.from(file), 'roster.csv');

/** Imports a file to the end, and gives the finished run or the refusal. */
export async function importRoster(client, file, fields = {}) {
  const started = await upload(client, '/roster-import', fields, Buffer.from(file), 'roster.csv');
  if (started.status !== 200) return started.body;
  const run = await finishedRun(client);
  await client.delete('/roster-import');
  return run;
}
