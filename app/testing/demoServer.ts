import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

// Jest cannot load the server's modules, so a process of its own holds it until its input closes.
const HOLD = `
  import { startServer } from './e2e/support/server.ts';
  const server = await startServer();
  console.log(server.url);
  process.stdin.on('end', server.stop).resume();
`;

/** The real demo, in memory, on a loopback port. */
export async function startDemoServer() {
  const holder = spawn(process.execPath, ['--import', 'tsx', '--input-type=module', '-e', HOLD], {
    cwd: path.dirname(require.resolve('../../package.json')),
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const [url] = await once(holder.stdout, 'data');
  return { url: String(url).trim(), stop: () => holder.stdin.end() && once(holder, 'close') };
}
