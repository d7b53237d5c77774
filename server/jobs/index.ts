import { nightlyBackupJob } from './backups/nightly';
import { expiredTokensJob } from './expiredTokens';
import type { Job } from './job';
import { missedHomeworkJob } from './missedHomework';
import { monthlyChargesJob } from './monthlyCharges';
import { pushRelayJob } from './pushRelay';
import { remindersJob } from './reminders';
import { strayFilesJob } from './strayFiles';

export const JOBS: Job[] = [
  expiredTokensJob,
  strayFilesJob,
  nightlyBackupJob,
  missedHomeworkJob,
  monthlyChargesJob,
  remindersJob,
  pushRelayJob,
];
