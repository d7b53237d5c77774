import type { Job } from './job';

export const expiredTokensJob: Job = {
  name: 'expired tokens',
  pattern: '17 * * * *',
  run: ({ db, clock }) =>
    db
      .deleteFrom('tokens')
      .where('expiresAt', '<', new Date(clock.realMs()).toISOString())
      .execute(),
};
