import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { nightlyBackupJob } from '../jobs/backups/nightly';
import { closeContext } from '../live/context';
import { createClock } from '../platform/clock';
import { readSettings } from '../platform/settings';
import { emptyData, photoForm, run, scratchFolder, start } from '../testing/cli';
import { contentsOf } from '../testing/contents';
import { openData } from './data';

const refusal = (words) => ({ code: 1, output: expect.stringContaining(words) });

test('a backup taken while serving restores to an equal copy, media included', async () => {
  const env = await emptyData();
  const file = join(scratchFolder(), 'backup.tar');
  const server = await start(['demo'], env);
  const teacher = await server.signIn('teacher');
  const childId = (await server.signIn('parent2')).me.children[0].id;
  const album = await teacher.post('/albums', { title: 'Kept', childId });
  const { publicId } = (await teacher.post('/media', await photoForm(album.body.id, childId))).body;

  expect((await run(['backup', file], env)).code).toBe(0);
  const original = await contentsOf(env);
  expect(Object.keys(original).join()).toContain(publicId);
  expect(await run(['restore', file], env)).toEqual(refusal('Stop it'));
  await teacher.post('/albums', { title: 'After the backup', childId });
  await server.stop();

  const cut = join(scratchFolder(), 'cut.tar');
  writeFileSync(cut, readFileSync(file).subarray(0, -20_000));
  expect(await run(['restore', cut], env)).toEqual(refusal('not a whole backup'));

  // Over the data it came from, and onto a new SQLite installation.
  for (const target of [env, await emptyData({ postgres: false })]) {
    expect((await run(['restore', file], target)).code).toBe(0);
    expect(await contentsOf(target)).toEqual(original);
  }
  expect(readdirSync(env.DATA_DIR).join()).toContain('replaced-');

  const live = await emptyData();
  await (await start(['serve'], live)).stop();
  expect(await run(['restore', file], live)).toEqual(refusal('never mix'));
}, 180_000);

test('the nightly backup runs once a day and keeps the newest', async () => {
  const env = { ...(await emptyData()), BACKUPS_KEPT: '2' };
  const context = await openData(readSettings('live', env));
  onTestFinished(() => closeContext(context));
  for (const now of ['10T02:00', '11T02:00', '11T03:00', '12T09:00', '13T01:00']) {
    const clock = createClock('Asia/Baku', () => Date.parse(`2025-03-${now}+04:00`));
    await nightlyBackupJob.run({ ...context, clock });
  }
  expect(readdirSync(join(env.DATA_DIR, 'backups')).sort()).toEqual([
    'nightly-2025-03-11.tar',
    'nightly-2025-03-12.tar',
  ]);
});
