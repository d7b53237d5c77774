import { execFile } from 'node:child_process';
import { cp, mkdtemp, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const ROOT = path.resolve(import.meta.dirname, '../..');
const APP = path.join(ROOT, 'app');
const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'i18n/permissionTexts.json',
  'package.json',
  'plugins',
];

export type BuildSettings = Record<string, string>;

export const scratchFolder = () => mkdtemp(path.join(tmpdir(), 'kindergarten-phones-'));

export const runExpo = (args: string[], settings: BuildSettings, cwd = APP) =>
  promisify(execFile)(process.execPath, [path.join(ROOT, 'node_modules/expo/bin/cli'), ...args], {
    cwd,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...settings,
    },
  });

/** Works on a copy, since prebuild rewrites package.json and a developer's own native folders. */
export async function prebuild(folder: string, settings: BuildSettings) {
  for (const input of PREBUILD_INPUTS) {
    await cp(path.join(APP, input), path.join(folder, input), { recursive: true });
  }
  await symlink(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
  await runExpo(['prebuild', '--no-install'], settings, folder);
}
