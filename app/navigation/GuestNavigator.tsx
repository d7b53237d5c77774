import { useEffect } from 'react';
import { preloadWhenIdle, type Loader } from '../screens/common/deferred';
import { usePreferences } from '../stores/preferences';
import { useSession } from '../stores/session';
import { loadersOf, screensFor } from './area';
import catalogue from './areas/catalogue';
import entry from './areas/entry';
import { stateOf, TABS_ROUTE, wantPath, type LinkConfig } from './links';
import Navigator from './Navigator';

const SCREENS = screensFor([entry, catalogue], 'guest');
const stackOf = (...names: string[]) => ({ routes: names.map((name) => ({ name })) });

function resolve(path: string, config: LinkConfig) {
  if (/^\/?(\?|$)/.test(path)) {
    const { language, browsesAsGuest } = usePreferences.getState();
    if (useSession.getState().signOutCause) return stackOf('Welcome', 'SignIn');
    if (!language) return stackOf('LanguagePicker');
    return stackOf(browsesAsGuest ? TABS_ROUTE : 'Welcome');
  }
  const state = stateOf(path, config);
  const target = state?.routes.at(-1)?.name;
  if (target === 'Welcome' || target === 'LanguagePicker') return stackOf(target);
  if (state && target !== 'SignIn') return state;
  // Any other address needs an account, and opens once its owner has signed in.
  if (!state) wantPath(path);
  return stackOf('Welcome', 'SignIn');
}

/** `next` is the code that signing in will need. */
export default function GuestNavigator({ next }: { next: Loader<unknown> }) {
  useEffect(() => preloadWhenIdle([...loadersOf(SCREENS), next]), [next]);
  return <Navigator audience="guest" screens={SCREENS} resolve={resolve} />;
}
