import { parentPort } from 'node:worker_threads';
import { Problem } from '../../platform/errors';
import { readRoster } from './entries';
import { readSheets } from './sheets';
import type { Outcome, Task } from './spreadsheet';
import { writeTemplate } from './template';

async function perform({ bytes, ...reading }: Task): Promise<Outcome<unknown>> {
  try {
    return {
      result: bytes
        ? readRoster(await readSheets(bytes), reading)
        : await writeTemplate(reading.language),
    };
  } catch (error) {
    if (error instanceof Problem) return { code: error.code, values: error.options.values };
    throw error;
  }
}

parentPort?.on('message', async (task: Task) => parentPort?.postMessage(await perform(task)));
