import type { ProblemCode } from '@kp/contract/problems/index';
import type { TemplateValues } from '@kp/contract/rules/language';
import { once } from 'node:events';
import pLimit from 'p-limit';
import { Problem } from '../../platform/errors';
import { startWorker } from '../../platform/workers';
import type { Reading, Roster } from './entries';

/** Reads `bytes`, or without them writes the template. */
export type Task = Reading & { bytes?: Uint8Array };
export type Outcome<Result> = { result: Result } | { code: ProblemCode; values?: TemplateValues };

const TIME_LIMIT_MS = 60_000;
const resourceLimits = { maxOldGenerationSizeMb: 256 };
const oneAtATime = pLimit(1);

/** A thread of its own keeps a large or hostile file from holding up anyone's request. */
async function inWorker<Result>(workerData: Task) {
  const worker = startWorker('features/rosterImport/spreadsheet', { workerData, resourceLimits });
  try {
    const [outcome] = (await once(worker, 'message', {
      signal: AbortSignal.timeout(TIME_LIMIT_MS),
    })) as [Outcome<Result>];
    if ('code' in outcome) throw new Problem(outcome.code, { values: outcome.values });
    return outcome.result;
  } catch (error) {
    const isSpent = ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'].includes(Object(error).code);
    throw isSpent ? new Problem('roster_too_large') : error;
  } finally {
    void worker.terminate();
  }
}

export const readRosterFile = (bytes: Uint8Array, reading: Reading) =>
  oneAtATime(() => inWorker<Roster>({ ...reading, bytes }));

export const templateFile = (reading: Reading) => oneAtATime(() => inWorker<Uint8Array>(reading));
