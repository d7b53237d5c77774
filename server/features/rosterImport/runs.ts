import type { RouteInput } from '@kp/contract/api/index';
import type { RosterRun } from '@kp/contract/api/rosterImport';
import { problemText } from '@kp/contract/problems/index';
import { MINUTE_MS } from '@kp/contract/rules/time';
import { requireUnchangedReach } from '../../access/people';
import type { Db } from '../../db/tables/index';
import { Problem } from '../../platform/errors';
import { perServer } from '../../platform/limits';
import { logFault } from '../../platform/log';
import { hashPassword, randomPassword } from '../../platform/passwords';
import type { SignedInCall } from '../endpoint';
import { lockPeople } from '../people/rows';
import type { Roster } from './entries';
import { planImport } from './plan';
import { slipsOf, writePlan, type Issued } from './write';

type Call = SignedInCall<'POST /roster-import'>;
type Options = RouteInput<'POST /roster-import'>['form'];

const SLIPS_KEPT_MS = 60 * MINUTE_MS;
/** The share of the bar that is left for the write. */
const WRITING = 0.05;

/** Each administrator's latest import. Its slips hold passwords, so it lives in memory only. */
const runsOn = perServer<Db, Map<string, RosterRun>>(() => new Map());

export const currentRun = (db: Db, userId: string): RosterRun =>
  runsOn(db).get(userId) ?? { state: 'none', progress: 0 };

export function forgetRun(db: Db, userId: string) {
  if (currentRun(db, userId).state === 'running') throw new Problem('roster_busy');
  runsOn(db).delete(userId);
}

async function carryOut(
  { actor, commit }: Call,
  roster: Roster,
  options: Options,
  logins: string[],
  run: RosterRun,
) {
  const issued: Issued = new Map();
  for (const login of logins) {
    const temporaryPassword = randomPassword();
    issued.set(login, { temporaryPassword, passwordHash: await hashPassword(temporaryPassword) });
    run.progress = (issued.size / logins.length) * (1 - WRITING);
  }
  return commit(async (change) => {
    await lockPeople(change.db);
    await requireUnchangedReach(change.db, actor);
    // Hashing took a while, so the plan is made again from what is stored now.
    const plan = await planImport(change.db, actor, roster, options.branchId);
    if (plan.problems.length > 0) throw new Problem('roster_changed');
    await writePlan(change, plan, issued, options.billingFrom);
    return { counts: plan.counts, slips: slipsOf(plan, issued) };
  });
}

/** Replies at once. The work goes on, and `currentRun` tells how far it is. */
export async function startRun(call: Call, roster: Roster, options: Options) {
  const { db, actor, language } = call;
  const plan = await planImport(db, actor, roster, options.branchId);
  if (plan.problems.length > 0)
    throw new Problem('roster_has_problems', { values: { count: plan.problems.length } });
  // Slips that were never collected must not be replaced.
  const previous = currentRun(db, actor.id);
  if (previous.state === 'running' || previous.slips?.length) throw new Problem('roster_busy');

  const runs = runsOn(db);
  const run: RosterRun = { state: 'running', progress: 0 };
  runs.set(actor.id, run);
  void carryOut(
    call,
    roster,
    options,
    plan.newParents.map(({ login }) => login),
    run,
  )
    .then((result) => Object.assign(run, result, { state: 'done', progress: 1 }))
    .catch((error: unknown) => {
      if (!(error instanceof Problem)) logFault('roster import', error);
      Object.assign(run, {
        state: 'failed',
        message: problemText(error instanceof Problem ? error.code : 'internal', language),
      });
    })
    .then(() =>
      setTimeout(() => runs.get(actor.id) === run && runs.delete(actor.id), SLIPS_KEPT_MS).unref(),
    );
  return run;
}
