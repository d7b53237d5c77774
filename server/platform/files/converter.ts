import { fork } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { extname } from 'node:path';
import { Problem } from '../errors';
import { PACKAGE_ROOT } from '../paths';
import type { Measures, Outcome } from './convert.worker';

const TIME_LIMIT_MS = 120_000;
const extension = extname(import.meta.filename);
const execArgv = extension === '.ts' ? ['--import', 'tsx'] : [];

/**
 * HEIC and video are worked on in JavaScript for seconds and take hundreds of megabytes. A process
 * of their own keeps that from the routes, and gives the memory back when it ends.
 */
export async function convertApart(job: 'heic' | 'video', source: string, folder: string) {
  const child = fork(`${import.meta.dirname}/convert.worker${extension}`, [job, source, folder], {
    cwd: PACKAGE_ROOT,
    execArgv,
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    timeout: TIME_LIMIT_MS,
    killSignal: 'SIGKILL',
  });
  if (child.pid) setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
  let outcome: Outcome | undefined;
  child.on('message', (message: Outcome) => (outcome = message));
  await once(child, 'close');
  if (!outcome) throw new Error(`The ${job} converter ended without an answer.`);
  if ('problem' in outcome) throw new Problem(outcome.problem);
  return outcome satisfies Measures;
}
