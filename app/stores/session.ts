import type { Me } from '@kp/contract/api/auth';
import { useState } from 'react';
import { create } from 'zustand';

/** Why the app signed someone out, as an error code. */
export type SignOutCause = 'disabled' | 'unauthenticated';

type Session = {
  user: Me | null;
  /** For images, which cannot wait for one. Requests get theirs from `services/session`. */
  accessToken: string | null;
  signOutCause: SignOutCause | null;
};

export const useSession = create<Session>(() => ({
  user: null,
  accessToken: null,
  signOutCause: null,
}));

export const currentUser = () => useSession.getState().user;

/** The signed-in user, for screens behind sign-in. A screen that is closing keeps the last one. */
export function useMe(): Me {
  const user = useSession((session) => session.user);
  const [first] = useState(user);
  const me = user ?? first;
  if (!me) throw new Error('useMe is for screens behind sign-in');
  return me;
}
