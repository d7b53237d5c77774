import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HUES } from '../config/tokens';
import { useOffline } from './connection';

/** What the dock, or else the home bar, covers at the bottom of the screen. */
export function useBottomRoom() {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) ?? bottom;
}

/** Spins only for the person's own pull, never for a refresh in the background. */
export function usePullToRefresh(onRefresh?: () => unknown) {
  const [refreshing, setRefreshing] = useState(false);
  const offline = useOffline();
  if (!onRefresh) return undefined;
  const handleRefresh = () => {
    setRefreshing(true);
    void Promise.allSettled([onRefresh()]).then(() => setRefreshing(false));
  };
  // Offline, a refetch waits for the connection, and the spinner should not wait with it.
  return (
    <RefreshControl
      refreshing={refreshing && !offline}
      onRefresh={handleRefresh}
      tintColor={HUES.amber.to}
      colors={[HUES.amber.to]}
    />
  );
}
