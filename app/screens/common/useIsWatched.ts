import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether this screen is the one in front of the user's eyes. */
export function useIsWatched() {
  const inFront = useSyncExternalStore(onAppState, () => AppState.currentState !== 'background');
  return useIsFocused() && inFront;
}
