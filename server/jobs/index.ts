import { nightlyBackupJob } from './backups/nightly';
import { expiredTokensJob } from './expiredTokens';
import type { Job } from './job';
import { missedHomeworkJob } from './missedHomework';
import { pushRelayJob } from './pushRelay';
import { remindersJob } from './reminders';
import { strayFilesJob } from './strayFiles';

export const JOBS: Job[] = [
  expiredTokensJob,
  strayFilesJob,
  nightlyBackupJob,
  missedHomeworkJob,
  remindersJob,
  pushRelayJob,
];
