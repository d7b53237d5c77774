import type { Me } from '@kp/contract/api/auth';
import type { Language } from '@kp/contract/rules/language';
import { replaceEqualDeep } from '@tanstack/react-query';
import { currentLanguage, i18n } from '../i18n/language';
import { currentUser, useSession } from '../stores/session';
import { createUserStore } from '../stores/userStore';

type Profile = {
  me: Me | null;
  /** A language chosen here that the account has not been told yet. */
  unsavedLanguage: Language | null;
};

/** The last `/me`, kept so that a relaunch needs no round trip. */
export const useProfile = createUserStore<Profile>('profile', { me: null, unsavedLanguage: null });

export function showLanguage(language: Language) {
  if (language !== currentLanguage()) void i18n.changeLanguage(language);
}

/** Shows and stores what the server says of the user. Unchanged parts keep their identity. */
export function setProfile(me: Me) {
  const user = replaceEqualDeep(currentUser(), me);
  useProfile.setState({ me: user });
  showLanguage(useProfile.getState().unsavedLanguage ?? user.language);
  useSession.setState({ user, signOutCause: null });
}
