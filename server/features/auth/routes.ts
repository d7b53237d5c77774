import { normaliseLogin } from '@kp/contract/rules/login';
import { ownAccount } from '../../access/rules';
import { authenticate, findToken, issueTokens } from '../../access/tokens';
import { lockKeys } from '../../db/helpers';
import { newId } from '../../db/values';
import { transact, type Change } from '../../live/change';
import { Problem } from '../../platform/errors';
import { hashPassword, randomPassword } from '../../platform/passwords';
import { endpoint, publicEndpoint, type PublicCall } from '../endpoint';
import { clearRefreshCookie, readRefreshCookie, setRefreshCookie } from './cookie';
import { readProfile } from './profile';
import { checkPassword } from './throttle';

type Tokens = Awaited<ReturnType<typeof issueTokens>>;

// An unknown login is checked against this, so that it takes as long as a known one.
let decoyHash: Promise<string> | undefined;

const startSession = ({ db, clock }: Change, userId: string) =>
  issueTokens(db, clock, { userId, sessionId: newId(), generation: 0 });

/** Refuses when the password was replaced while the old one was being checked. */
async function holdPassword({ db }: Change, user: { id: string; passwordHash: string }) {
  const { numUpdatedRows } = await db
    .updateTable('users')
    .set({ passwordHash: user.passwordHash })
    .where('id', '=', user.id)
    .where('passwordHash', '=', user.passwordHash)
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows) throw new Problem('wrong_credentials');
}

async function signedIn(
  call: PublicCall<'GET /me'>,
  id: string,
  tokens: Tokens,
  useCookie = false,
) {
  const profile = await readProfile(call, id);
  if (!useCookie) return { ...profile, ...tokens };
  const secure =
    call.request.protocol === 'https' || !!call.settings.publicUrl?.startsWith('https');
  setRefreshCookie(call.reply, id, tokens.refreshToken, secure);
  return { ...profile, accessToken: tokens.accessToken };
}

export const authEndpoints = [
  publicEndpoint('POST /auth/login', async (call) => {
    const { db, body, request, settings } = call;
    const login = normaliseLogin(body.login);
    const user = await db
      .selectFrom('users')
      .select(['id', 'passwordHash', 'status'])
      .where('login', '=', login)
      .executeTakeFirst();
    const passwordHash =
      user?.passwordHash ?? (await (decoyHash ??= hashPassword(randomPassword())));
    const attempt = { login, address: request.ip, password: body.password, passwordHash };
    if (!(await checkPassword(settings, attempt)) || !user) throw new Problem('wrong_credentials');
    if (user.status === 'disabled') throw new Problem('disabled');

    const tokens = await transact(call, async (change) => {
      await holdPassword(change, user);
      const { language } = body;
      if (language) {
        await change.db.updateTable('users').set({ language }).where('id', '=', user.id).execute();
      }
      return startSession(change, user.id);
    });
    return signedIn(call, user.id, tokens, body.useCookie);
  }),

  publicEndpoint('POST /auth/refresh', async (call) => {
    const { body, request } = call;
    const token = body.refreshToken ?? readRefreshCookie(request, body.userId);
    const { userId, tokens } = await transact(call, async ({ db, clock }) => {
      const holder = await authenticate(db, clock, token, 'refresh');
      await lockKeys(db, [`sign-ins ${holder.id}`]);
      const { id, sessionId, generation } = await authenticate(db, clock, token, 'refresh');
      // Using a token retires only older ones, so a lost reply signs nobody out.
      await db
        .deleteFrom('tokens')
        .where('sessionId', '=', sessionId)
        .where('kind', '=', 'refresh')
        .where('generation', '<', generation)
        .execute();
      const next = { userId: id, sessionId, generation: generation + 1 };
      return { userId: id, tokens: await issueTokens(db, clock, next) };
    });
    return signedIn(call, userId, tokens, !body.refreshToken);
  }),

  endpoint(
    'POST /auth/change-password',
    ownAccount,
    async (call) => {
      const { db, actor, body, request, settings } = call;
      const user = await db
        .selectFrom('users')
        .select(['id', 'login', 'passwordHash'])
        .where('id', '=', actor.id)
        .executeTakeFirstOrThrow();
      const attempt = { ...user, address: request.ip, password: body.currentPassword };
      if (!(await checkPassword(settings, attempt))) {
        throw new Problem('current_password_wrong', { field: 'currentPassword' });
      }
      if (body.newPassword === body.currentPassword) {
        throw new Problem('password_unchanged', { field: 'newPassword' });
      }
      const passwordHash = await hashPassword(body.newPassword);
      const tokens = await call.commit(async (change) => {
        await holdPassword(change, user);
        await change.db
          .updateTable('users')
          .set({ passwordHash, mustChangePassword: false })
          .where('id', '=', actor.id)
          .execute();
        await change.endSignIns(actor.id);
        return startSession(change, actor.id);
      });
      return signedIn(call, actor.id, tokens, body.useCookie);
    },
    { secretBody: true },
  ),

  publicEndpoint('POST /auth/logout', async (call) => {
    const { db, body, request, reply } = call;
    const token = body.refreshToken ?? readRefreshCookie(request, body.userId);
    const held = token && (await findToken(db, token, 'refresh'));
    if (held) await transact(call, (change) => change.endSignIns(held.id, held.sessionId));
    if (body.userId) clearRefreshCookie(reply, body.userId);
    return {};
  }),

  endpoint('GET /me', ownAccount, (call) => readProfile(call, call.actor.id)),

  endpoint('PATCH /me', ownAccount, async (call) => {
    const { actor, body, commit } = call;
    await commit(({ db }) =>
      db.updateTable('users').set(body).where('id', '=', actor.id).execute(),
    );
    return readProfile(call, actor.id);
  }),
];
