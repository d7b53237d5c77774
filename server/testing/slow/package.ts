import { execFile } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { PACKAGE_ROOT } from '../../platform/paths';
import { emptyData, scratchFolder, start } from '../cli';

const npm = (args, cwd) => promisify(execFile)('npm', args, { cwd });

test('the packed command runs demo and serve, with the web app, outside the checkout', async () => {
  const folder = scratchFolder();
  await npm(['pack', '--pack-destination', folder], PACKAGE_ROOT);
  const [tarball] = readdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{ "private": true }');
  await npm(['install', `./${tarball}`], folder);

  const command = join(folder, 'node_modules', '.bin', 'kindergarten-parent');
  for (const name of ['demo', 'serve']) {
    const server = await start([name], await emptyData(), { command, cwd: folder });
    expect(await (await fetch(`${server.url}/sign-in`)).text()).toContain('/assets/');
    expect((await (await fetch(`${server.url}/api/health`)).json()).demo).toBe(name === 'demo');
  }
}, 900_000);
