import { useEffect } from 'react';
import { create } from 'zustand';

export const useTabBadges = create<Partial<Record<keyof ReactNavigation.RootParamList, number>>>(
  () => ({}),
);

/** Shows a count on a tab of the dock for as long as the caller is mounted. */
export function useTabBadge(tab: keyof ReactNavigation.RootParamList, count: number | undefined) {
  useEffect(() => {
    useTabBadges.setState({ [tab]: count });
    return () => useTabBadges.setState({ [tab]: undefined });
  }, [tab, count]);
}
