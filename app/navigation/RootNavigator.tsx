import { preload } from '../screens/common/deferred';
import { untilNextContact } from '../services/account';
import { currentUser, useSession } from '../stores/session';
import DeferredScreen from './DeferredScreen';
import GuestNavigator from './GuestNavigator';
import { readLaunchLink, wantedPath } from './links';

const loadSignedIn = () => import('./SignedInNavigator');
const loadNewPassword = () => import('../screens/auth/NewPasswordScreen');

/** Call after the session is restored. The first screen then renders in one pass. */
export async function prepareNavigation() {
  await readLaunchLink();
  const loading =
    currentUser() || wantedPath() === '/sign-in'
      ? preload(loadSignedIn).catch(untilNextContact)
      : null;
  if (currentUser()) await loading;
}

export default function RootNavigator() {
  const userId = useSession((session) => session.user?.id);
  const mustChangePassword = useSession((session) => session.user?.mustChangePassword);

  if (!userId) return <GuestNavigator next={loadSignedIn} />;
  return mustChangePassword ? (
    <DeferredScreen key="password" load={loadNewPassword} props={{}} />
  ) : (
    <DeferredScreen key={userId} load={loadSignedIn} props={{}} />
  );
}
