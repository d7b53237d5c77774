import { nightlyBackupJob } from './backups/nightly';
import { expiredTokensJob } from './expiredTokens';
import type { Job } from './job';
import { pushRelayJob } from './pushRelay';
import { remindersJob } from './reminders';

export const JOBS: Job[] = [expiredTokensJob, nightlyBackupJob, remindersJob, pushRelayJob];
