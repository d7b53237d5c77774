import { relayPushes } from '../live/relay';
import type { Job } from './job';

export const pushRelayJob: Job = {
  name: 'push relay',
  pattern: '* * * * * *',
  skipAtStart: true,
  run: relayPushes,
};
