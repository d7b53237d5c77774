import { missedBefore } from '@kp/contract/rules/homework';
import { sql } from 'kysely';
import type { Job } from './job';

export const missedHomeworkJob: Job = {
  name: 'missed homework',
  pattern: '0 0 * * *',
  run: ({ db, clock }) =>
    db
      .updateTable('homeworkStatuses')
      .set({ state: 'missed', updatedAt: clock.now() })
      .where('state', '=', sql.lit('assigned'))
      .where('dueDate', '<', missedBefore(clock.today()))
      .execute(),
};
