// The entry of a short-lived process: `convert <heic|video> <source> <folder>`.
import type { ProblemCode } from '@kp/contract/problems/index';
import { Problem } from '../errors';

export type Measures = { width: number; height: number; thumbhash?: string; durationSec?: number };
export type Outcome = Measures | { problem: ProblemCode };

const [job, source = '', folder = ''] = process.argv.slice(2);

const convert =
  job === 'heic'
    ? (await import('./heic')).writeHeicPictures
    : (await import('./video')).writeVideo;

function problemOf(error: NodeJS.ErrnoException): ProblemCode {
  if (error instanceof Problem) return error.code;
  return error.code === 'ENOSPC' ? 'disk_full' : 'file_damaged';
}

const outcome: Outcome = await convert(source, folder).catch((error: Error) => ({
  problem: problemOf(error),
}));
process.send?.(outcome, () => process.exit());
