import type { CredentialStore } from './credentialStore';

// No token is readable here. The server keeps one HttpOnly cookie per user, and a tab only
// remembers whose it is, so two people can be signed in side by side.
const TAB_USER = 'tabUser';
const LAST_USER = 'lastUser';
const ENDED = 'endedSignIns';
const NOBODY = '';

export const credentialStore: CredentialStore = {
  useCookie: true,
  async load() {
    // A new tab continues as the last user, unless it was opened to sign someone else in.
    const inherited = location.pathname === '/sign-in' ? null : localStorage.getItem(LAST_USER);
    const userId = sessionStorage.getItem(TAB_USER) ?? inherited ?? NOBODY;
    sessionStorage.setItem(TAB_USER, userId);
    return userId === NOBODY ? null : { userId };
  },
  async save({ userId }) {
    sessionStorage.setItem(TAB_USER, userId);
    localStorage.setItem(LAST_USER, userId);
  },
  async forget(userId) {
    sessionStorage.setItem(TAB_USER, NOBODY);
    if (localStorage.getItem(LAST_USER) === userId) localStorage.removeItem(LAST_USER);
  },
  loadEnded: async () => JSON.parse(localStorage.getItem(ENDED) ?? '[]'),
  async saveEnded(proofs) {
    if (proofs.length > 0) localStorage.setItem(ENDED, JSON.stringify(proofs));
    else localStorage.removeItem(ENDED);
  },
  // Two tabs of one person rotate the same cookie. Browsers give locks to secure pages only.
  exclusively: async (work) => (isSecureContext ? navigator.locks.request('tokens', work) : work()),
};
