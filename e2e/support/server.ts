import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const ROOT = path.resolve(import.meta.dirname, '../..');

/** Wednesday 12 March 2025, 15:00 in Baku. The server's clock runs on from here. */
export const DEMO_NOW = '2025-03-12T11:00:00Z';
export const TODAY = '2025-03-12';

export type TestServer = {
  url: string;
  /** All that it has printed. */
  output(): string;
  /** Ends the process and removes its data. */
  stop(): Promise<void>;
};

export type ServerOptions = { command?: 'demo' | 'serve'; env?: Record<string, string> };

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

const answers = (url: string) =>
  fetch(`${url}/api/health`).then(
    (response) => response.ok,
    () => false,
  );

/** The real server on an in-memory database and a free loopback port. */
export async function startServer({
  command = 'demo',
  env,
}: ServerOptions = {}): Promise<TestServer> {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'kindergarten-'));
  const settings = {
    HOST: '127.0.0.1',
    PORT: String(await freePort()),
    DATA_DIR: dataDir,
    DATABASE_URL: ':memory:',
    ...(command === 'demo' && { DEMO_NOW }),
    ...env,
  };
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts', command], {
    cwd: ROOT,
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const closed = once(child, 'close');
  process.once('exit', () => child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));

  const url = `http://127.0.0.1:${settings.PORT}`;
  while (!(await answers(url))) {
    if (child.exitCode !== null) throw new Error(`The server did not start:\n${output}`);
    await sleep(100);
  }
  return {
    url,
    output: () => output,
    async stop() {
      child.kill('SIGKILL');
      await closed;
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
