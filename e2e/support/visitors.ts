import { request, type Browser, type BrowserContextOptions } from '@playwright/test';
import type { SignedIn } from '../../contract/api/auth';
import type { Language } from '../../contract/rules/language';
import { accountOf, type Who } from './api';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 640 };

export type VisitOptions = BrowserContextOptions & { language?: Language };

const persisted = (state: object) => JSON.stringify({ state, version: 0 });

/** What a browser holds after a sign-in, made without the form. */
async function signedInState(url: string, who: Who, language: Language) {
  const session = await request.newContext();
  const data = { ...accountOf(who), language, useCookie: true };
  const response = await session.post(`${url}/api/auth/login`, { data, failOnStatusCode: true });
  const { accessToken: _, ...me }: SignedIn = await response.json();
  const { cookies } = await session.storageState();
  await session.dispose();
  return {
    cookies,
    rows: { lastUser: me.id, [`user.${me.id}.store.profile`]: JSON.stringify({ me }) },
  };
}

/**
 * A browser profile of its own. `newcomer` is a fresh install on a device in that language, `guest`
 * has chosen the language, and anyone else is signed in.
 */
export async function newVisitor(
  browser: Browser,
  url: string,
  who: Who,
  options: VisitOptions = {},
) {
  const { language = 'en', ...context } = options;
  const { cookies, rows } =
    who === 'guest' || who === 'newcomer'
      ? { cookies: [], rows: {} }
      : await signedInState(url, who, language);
  const stored = who === 'newcomer' ? {} : { ...rows, preferences: persisted({ language }) };
  const localStorage = Object.entries<string>(stored).map(([name, value]) => ({ name, value }));
  return browser.newContext({
    baseURL: url,
    viewport: PHONE,
    locale: language,
    timezoneId: 'Asia/Baku',
    reducedMotion: 'reduce',
    storageState: { cookies, origins: [{ origin: url, localStorage }] },
    ...context,
  });
}
