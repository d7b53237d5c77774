import type { Me } from '@kp/contract/api/auth';
import { currentUser, useSession } from './session';
import { createUserStore } from './userStore';

export type LinkedChild = Me['children'][number];

const useChoice = createUserStore<{ childId: string | null }>('chosenChild', { childId: null });

const among = (user: Me | null, childId: string | null) =>
  user?.children.find((child) => child.id === childId) ?? user?.children[0] ?? null;

export const chooseChild = (childId: string) => useChoice.setState({ childId });

export const chosenChild = () => among(currentUser(), useChoice.getState().childId);

/** The child last chosen while still linked, otherwise the first. Null when none is linked. */
export function useChosenChild(): LinkedChild | null {
  const childId = useChoice((choice) => choice.childId);
  return useSession((session) => among(session.user, childId));
}
