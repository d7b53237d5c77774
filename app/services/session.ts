import type { SignedIn } from '@kp/contract/api/auth';
import { authProblems } from '@kp/contract/problems/auth';
import { currentLanguage } from '../i18n/language';
import { currentUser, useSession, type SignOutCause } from '../stores/session';
import { openUserStores, wipeUserRows } from '../stores/userStore';
import { ApiError, hasCode, isTemporary } from './ApiError';
import { credentialStore } from './credentials';
import type { Credentials, Proof } from './credentialStore';
import { createHandlers } from './handlers';
import { exchange } from './http';
import { setProfile, useProfile } from './profile';

/** Access tokens last 15 minutes. Renewing early spares a refused request. */
const RENEW_AFTER_MS = 13 * 60_000;

const openings = createHandlers<[userId: string]>();
const closings = createHandlers<[userId: string]>();

/** Runs, and is awaited, before a user's first screen: at sign-in and at each launch. */
export const onSessionOpen = openings.add;
/** Runs once the user is gone, for whatever reason. Requests can no longer be made as them. */
export const onSignOut = closings.add;

let credentials: Credentials | null = null;
let renewal: Promise<string> | null = null;

const proofOf = ({ userId, refreshToken }: Proof): Proof => ({ userId, refreshToken });

export const signedOutError = () =>
  new ApiError(401, {
    code: 'unauthenticated',
    message: authProblems.unauthenticated[currentLanguage()],
  });

async function open(userId: string) {
  await Promise.all([openUserStores(userId), ...openings.call(userId)]);
}

/** Takes the reply of a sign-in, a refresh or a password change. */
async function acceptTokens({ accessToken, refreshToken, ...me }: SignedIn) {
  credentials = { userId: me.id, accessToken, refreshToken, issuedAt: Date.now() };
  useSession.setState({ accessToken });
  setProfile(me);
  await credentialStore.save(credentials);
}

export async function startSession(reply: SignedIn) {
  // In a browser the new cookie has replaced the one that was waiting to be revoked.
  const ended = await credentialStore.loadEnded();
  await credentialStore.saveEnded(
    ended.filter((old) => old.refreshToken || old.userId !== reply.id),
  );
  await open(reply.id);
  await acceptTokens(reply);
}

/** Brings back the stored sign-in without asking the server. */
export async function restoreSession() {
  const stored = await credentialStore.load();
  if (!stored) return;
  await open(stored.userId);
  const { me } = useProfile.getState();
  if (!me) return wipe(stored.userId);
  credentials = stored;
  useSession.setState({ accessToken: stored.accessToken ?? null });
  setProfile(me);
}

async function wipe(userId: string) {
  await Promise.all([
    credentialStore.forget(userId),
    Promise.allSettled(closings.call(userId)),
    wipeUserRows(userId),
  ]);
}

/** Ends the session on this device at once, and on the server as soon as it can be reached. */
export async function endSession(cause: SignOutCause | null) {
  const ended = credentials;
  if (!ended) return;
  credentials = null;
  renewal = null;
  useSession.setState({ user: null, accessToken: null, signOutCause: cause });
  await wipe(ended.userId);
  if (cause === 'unauthenticated') return;
  await credentialStore.saveEnded([...(await credentialStore.loadEnded()), proofOf(ended)]);
  void revokeEnded();
}

let revoking = Promise.resolve();

/** Tells the server of sign-outs that it has missed. */
export function revokeEnded() {
  revoking = revoking.then(async () => {
    for (const proof of await credentialStore.loadEnded()) {
      const later = await exchange('POST /auth/logout', { body: proof }).then(
        () => false,
        isTemporary,
      );
      if (later) return;
      const rest = await credentialStore.loadEnded();
      await credentialStore.saveEnded(rest.filter((other) => !isSameProof(other, proof)));
    }
  });
  return revoking;
}

const isSameProof = (a: Proof, b: Proof) =>
  a.userId === b.userId && a.refreshToken === b.refreshToken;

async function exchangeTokens(from: Credentials) {
  const isCurrent = () => credentials?.userId === from.userId;
  try {
    const reply = await credentialStore.exclusively(async () => {
      const ended = await credentialStore.loadEnded();
      if (ended.some((proof) => isSameProof(proof, from))) throw signedOutError();
      return exchange('POST /auth/refresh', { body: proofOf(from) });
    });
    if (!isCurrent()) throw signedOutError();
    await acceptTokens(reply);
    return reply.accessToken;
  } catch (error) {
    if (credentials === from && hasCode(error, 'disabled', 'unauthenticated')) {
      await endSession(error.code as SignOutCause);
    }
    throw error;
  }
}

/** One refresh at a time: whoever asks meanwhile gets the same one. Only a refusal signs out. */
export function renewTokens(): Promise<string> {
  if (!credentials) return Promise.reject(signedOutError());
  return renewal ?? asRenewal(exchangeTokens(credentials));
}

function asRenewal(work: Promise<string>) {
  const started = work.finally(() => {
    if (renewal === started) renewal = null;
  });
  return (renewal = started);
}

/** For a password change, which voids the old tokens: a refresh meanwhile waits for the new ones. */
export async function replaceTokens(obtain: (token: string) => Promise<SignedIn>) {
  const token = await renewTokens();
  const replacing = obtain(token).then(async (reply) => {
    if (credentials?.userId !== reply.id) throw signedOutError();
    await acceptTokens(reply);
    return reply.accessToken;
  });
  void asRenewal(replacing.catch(() => token));
  await replacing;
}

/** A token that should work. `refused` names one that just did not. */
export async function freshAccessToken(refused?: string): Promise<string> {
  const { accessToken, issuedAt = 0 } = credentials ?? {};
  const usable = accessToken !== refused && Date.now() - issuedAt < RENEW_AFTER_MS;
  return accessToken && usable ? accessToken : renewTokens();
}

/** The server has said that nothing but a new password will do. */
export function requireNewPassword() {
  const user = currentUser();
  if (user) setProfile({ ...user, mustChangePassword: true });
}
