// Builds the web app and the server into dist/, unless nothing changed since the last build.
import { build } from 'esbuild';
import { execSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const STAMP = 'dist/built-from';
const NOT_SOURCE = /^(node_modules|generated|android|ios|dist|\..*|.*\.tsbuildinfo)$/;

const filesIn = (folder: string): string[] =>
  readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesIn(path) : path;
    });

const sources = ['package-lock.json', ...['app', 'contract', 'server', 'scripts'].flatMap(filesIn)];
const fingerprint = hash(
  'sha1',
  JSON.stringify([
    sources.map((path) => [path, statSync(path).mtimeMs]),
    Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
  ]),
);

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== fingerprint) {
  rmSync('dist', { recursive: true, force: true });
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  await build({
    entryPoints: [
      'server/main.ts',
      ...sources.filter((path) => /^server.*\.worker\.ts$/.test(path)),
    ],
    entryNames: '[name]',
    outdir: 'dist/server',
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
  });
  execSync('npm run --silent build:web', { stdio: ['ignore', 2, 2] });
  writeFileSync(STAMP, fingerprint);
}
