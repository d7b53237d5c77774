import { useSession } from './session';
import { createUserStore } from './userStore';

const useChoice = createUserStore<{ groupId: string | null }>('chosenGroup', { groupId: null });

export const chooseGroup = (groupId: string) => useChoice.setState({ groupId });

/** The group last chosen while it is still the user's, otherwise the first. */
export function useChosenGroupId() {
  const groupId = useChoice((choice) => choice.groupId);
  return useSession(
    ({ user }) => (user?.groups.find(({ id }) => id === groupId) ?? user?.groups[0])?.id,
  );
}
