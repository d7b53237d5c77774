import type { ProblemCode } from '@kp/contract/problems/index';
import type { TemplateValues } from '@kp/contract/rules/language';
import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { Problem } from '../../platform/errors';
import { startWorker } from '../../platform/workers';
import type { Reading, Roster } from './entries';

/** Reads `bytes`, or without them writes the template. */
export type Task = Reading & { bytes?: Uint8Array };
export type Outcome<Result> = { result: Result } | { code: ProblemCode; values?: TemplateValues };

const TIME_LIMIT_MS = 60_000;
const IDLE_MS = 15_000;
const MOST_WAITING = 8;
const resourceLimits = { maxOldGenerationSizeMb: 256 };
const oneAtATime = pLimit(1);

/** The thread stays a little, since an import follows its preview, then gives its memory back. */
let idle: { worker: Worker; timer: NodeJS.Timeout } | undefined;

function takeWorker() {
  const worker =
    idle?.worker ?? startWorker('features/rosterImport/spreadsheet', { resourceLimits });
  clearTimeout(idle?.timer);
  idle = undefined;
  return worker;
}

function rest(worker: Worker) {
  worker.unref();
  idle = { worker, timer: setTimeout(() => void takeWorker().terminate(), IDLE_MS).unref() };
}

/** A thread of its own keeps a large or hostile file from holding up anyone's request. */
async function inWorker<Result>(task: Task) {
  const worker = takeWorker();
  worker.postMessage(task);
  const [outcome] = (await once(worker, 'message', {
    signal: AbortSignal.timeout(TIME_LIMIT_MS),
  }).catch((error) => {
    void worker.terminate();
    const isSpent = ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'].includes(error.code);
    throw isSpent ? new Problem('roster_too_large') : error;
  })) as [Outcome<Result>];
  rest(worker);
  if ('code' in outcome) throw new Problem(outcome.code, { values: outcome.values });
  return outcome.result;
}

function queued<Result>(task: Task) {
  if (oneAtATime.pendingCount >= MOST_WAITING)
    throw new Problem('too_often', { values: { minutes: 1 } });
  return oneAtATime(() => inWorker<Result>(task));
}

export const readRosterFile = (bytes: Uint8Array, reading: Reading) =>
  queued<Roster>({ ...reading, bytes });

export const templateFile = (reading: Reading) => queued<Uint8Array>(reading);
