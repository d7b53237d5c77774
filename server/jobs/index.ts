import { expiredTokensJob } from './expiredTokens';
import type { Job } from './job';

export const JOBS: Job[] = [expiredTokensJob];
