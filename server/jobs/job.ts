import type { Context } from '../live/context';

/** Runs at start and then on its pattern. It must catch up after downtime and be safe to repeat. */
export type Job = {
  name: string;
  /** A cron pattern in the institution's zone. */
  pattern: string;
  /** For work that waits on another host, which must not hold up the start. */
  skipAtStart?: true;
  /** The server starts listening without waiting for its first run. */
  slow?: true;
  run(context: Context): Promise<unknown>;
};
