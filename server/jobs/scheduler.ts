import { Cron } from 'croner';
import { sql } from 'kysely';
import { isPostgres } from '../db/helpers';
import type { Context } from '../live/context';
import { logFault } from '../platform/log';
import type { Job } from './job';

/** Of several processes on one PostgreSQL, only the one that gets the lock runs the job. */
export async function runAlone(context: Context, job: Job) {
  if (!isPostgres(context.db)) return void (await job.run(context));
  await context.db.transaction().execute(async (holder) => {
    const { rows } = await sql<{ mine: boolean }>`
      select pg_try_advisory_xact_lock(hashtextextended(${`job ${job.name}`}, 0)) as "mine"
    `.execute(holder);
    if (rows[0]?.mine) await job.run(context);
  });
}

/** Catches up at once, then keeps to each pattern. Returns how to stop. */
export async function startJobs(context: Context, jobs: Job[]) {
  const running = new Set<Promise<unknown>>();
  const run = async (job: Job) => {
    const work = runAlone(context, job).catch((error) => logFault(`job ${job.name}`, error));
    running.add(work);
    await work;
    running.delete(work);
  };
  for (const job of jobs) if (!job.skipAtStart) await run(job);
  const options = { timezone: context.clock.zone, protect: true };
  const crons = jobs.map((job) => new Cron(job.pattern, options, () => run(job)));
  for (const [index, cron] of crons.entries()) if (jobs[index]?.slow) void cron.trigger();
  return async () => {
    for (const cron of crons) cron.stop();
    await Promise.all(running);
  };
}
