import { DAY_MS, MINUTE_MS } from '@kp/contract/rules/time';
import { hash, randomBytes } from 'node:crypto';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables/index';
import type { Clock } from '../platform/clock';
import { Problem } from '../platform/errors';
import type { Actor } from './actor';

export const LIFETIME_MS = { access: 15 * MINUTE_MS, refresh: 180 * DAY_MS };
type Kind = keyof typeof LIFETIME_MS;
type Session = { userId: string; sessionId: string; generation: number };

export const digest = (token: string) => hash('sha256', token, 'base64url');

const tokenWithUser = prepared((db, args: { hash: string; kind: Kind }) =>
  db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.userId')
    .select(['id', 'role', 'displayName', 'language', 'allBranches', 'mustChangePassword'])
    .select(['status', 'sessionId', 'generation', 'expiresAt'])
    .where('hash', '=', args.hash)
    .where('kind', '=', args.kind),
);

export const findToken = async (db: Db, token: string, kind: Kind) =>
  (await tokenWithUser(db, { hash: digest(token), kind }))[0];

export async function authenticate(
  db: Db,
  clock: Clock,
  token: string | undefined,
  kind: Kind = 'access',
): Promise<Actor & { generation: number }> {
  const row = token && (await findToken(db, token, kind));
  if (!row) throw new Problem('unauthenticated');
  if (row.status === 'disabled') throw new Problem('disabled');
  if (Date.parse(row.expiresAt) <= clock.realMs()) throw new Problem('unauthenticated');
  return Object.assign(row, { today: clock.today() });
}

export async function issueTokens(db: Db, clock: Clock, session: Session) {
  const tokens = {
    access: randomBytes(32).toString('base64url'),
    refresh: randomBytes(32).toString('base64url'),
  };
  const rows = (['access', 'refresh'] as const).map((kind) => ({
    ...session,
    kind,
    hash: digest(tokens[kind]),
    expiresAt: new Date(clock.realMs() + LIFETIME_MS[kind]).toISOString(),
  }));
  await db.insertInto('tokens').values(rows).execute();
  return { accessToken: tokens.access, refreshToken: tokens.refresh };
}
