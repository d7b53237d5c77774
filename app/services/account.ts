import type { Language } from '@kp/contract/rules/language';
import { currentLanguage } from '../i18n/language';
import { usePreferences } from '../stores/preferences';
import { currentUser } from '../stores/session';
import { request } from './api';
import { credentialStore } from './credentials';
import { createHandlers } from './handlers';
import { exchange } from './http';
import { setProfile, showLanguage, useProfile } from './profile';
import { endSession, onSignOut, replaceTokens, revokeEnded, startSession } from './session';

export { onSignOut };

const { useCookie } = credentialStore;
const FAREWELL_TIMEOUT_MS = 2000;

const unsentChecks = createHandlers<[], boolean>();
const farewells = createHandlers();

/** Registers a check for work that signing out would lose. The user is warned first. */
export const registerUnsent = unsentChecks.add;
export const hasUnsent = () => unsentChecks.call().includes(true);

/** Runs when the user asks to sign out, while requests can still be made as them. */
export const beforeSignOut = farewells.add;

let temporaryPassword: string | null = null;
onSignOut(() => (temporaryPassword = null));

/** The issued password that was just typed, in memory only, so that it is not asked for twice. */
export const typedTemporaryPassword = () => temporaryPassword;

export async function signIn(login: string, password: string) {
  await revokeEnded();
  const body = { login, password, language: currentLanguage(), useCookie };
  const reply = await exchange('POST /auth/login', { body });
  temporaryPassword = reply.mustChangePassword ? password : null;
  usePreferences.setState({ language: body.language });
  await startSession(reply);
}

export async function changePassword(currentPassword: string, newPassword: string) {
  const body = { currentPassword, newPassword, useCookie };
  await replaceTokens((token) => exchange('POST /auth/change-password', { body }, { token }));
  temporaryPassword = null;
}

export async function signOut() {
  let timer: ReturnType<typeof setTimeout> | undefined;
  await Promise.race([
    Promise.allSettled(farewells.call()),
    new Promise((resolve) => (timer = setTimeout(resolve, FAREWELL_TIMEOUT_MS))),
  ]);
  clearTimeout(timer);
  await endSession(null);
}

/** Reads `/me` again, first saving a language that was chosen offline. */
export async function syncProfile() {
  const language = useProfile.getState().unsavedLanguage;
  const me = await (language ? request('PATCH /me', { body: { language } }) : request('GET /me'));
  if (useProfile.getState().unsavedLanguage === language) {
    useProfile.setState({ unsavedLanguage: null });
  }
  setProfile(me);
}

/** Switches at once. The account, which words the user's alerts, follows when it can. */
export function chooseLanguage(language: Language) {
  usePreferences.setState({ language });
  showLanguage(language);
  if (!currentUser()) return;
  useProfile.setState({ unsavedLanguage: language });
  syncProfile().catch(untilNextContact);
}

/** For background work that is repeated after every reconnect, so that a failure loses nothing. */
export function untilNextContact() {}
