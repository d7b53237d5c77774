import type { Me } from '@kp/contract/api/auth';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { AppState } from 'react-native';
import { useClock } from '../i18n/clock';
import { syncProfile, untilNextContact } from '../services/account';
import { onBackOnline, useConnection, watchConnection } from '../services/connection';
import { wipeFolders } from '../services/files/folders';
import { showLanguage, useProfile } from '../services/profile';
import {
  onSessionOpen,
  onSignOut,
  renewTokens,
  restoreSession,
  revokeEnded,
} from '../services/session';
import { onFrame, startSocket, type SocketTransport } from '../services/socket';
import { usePreferences } from '../stores/preferences';
import { useSession } from '../stores/session';
import { invalidateWhere, isPersonal, queryClient } from './client';
import { restorePersonalQueries, restorePublicQueries, storeQueries } from './offlineCache';

const personal = { predicate: isPersonal };

const forgetPictures = () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);

/** Nothing says which cached replies held what is gone, so only what the server resends stays. */
function dropWhatMayBeGone(goneIds: string[] = []) {
  queryClient.removeQueries({ ...personal, type: 'inactive' });
  for (const query of queryClient.getQueryCache().findAll(personal)) {
    if (goneIds.some((id) => query.queryHash.includes(id)))
      query.setState({ data: undefined, status: 'pending' });
  }
  void invalidateWhere(personal);
  void forgetPictures();
}

const reachOf = (user: Me) => [
  ...[...user.children, ...user.groups].map(({ id }) => id),
  ...user.branchIds,
];

function onProfileChange(user: Me | null, before: Me | null) {
  if (!user || user === before || user.id !== before?.id) return;
  const reach = new Set(reachOf(user));
  const goneIds = reachOf(before).filter((id) => !reach.has(id));
  if (goneIds.length > 0) dropWhatMayBeGone(goneIds);
}

/** Reads what the device has stored and wires the data layer. It waits for no request. */
export async function startData() {
  onlineManager.setEventListener((setOnline) =>
    useConnection.subscribe(({ offline }) => setOnline(!offline)),
  );
  focusManager.setEventListener((setFocused) => {
    const watching = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => watching.remove();
  });
  const stops = [
    watchConnection(),
    storeQueries(),
    onBackOnline(revokeEnded),
    onSessionOpen(restorePersonalQueries),
    onSignOut(wipeFolders),
    onSignOut(() => {
      queryClient.removeQueries(personal);
      return forgetPictures();
    }),
    useSession.subscribe((now, before) => onProfileChange(now.user, before.user)),
  ];
  await Promise.all([
    usePreferences.persist.rehydrate(),
    useClock.persist.rehydrate(),
    restorePublicQueries(),
  ]);
  const { language } = usePreferences.getState();
  if (language) showLanguage(language);
  await restoreSession();
  void revokeEnded();
  // Its reply carries the current profile too.
  if (useSession.getState().user) renewTokens().catch(untilNextContact);
  return () => stops.forEach((stop) => stop());
}

/** Keeps a signed-in user's data current until the returned function is called. */
export function startLiveData(transport?: SocketTransport, openedAt = Date.now()) {
  let firstReadAt: number | null = openedAt;
  const stops = [
    onFrame('ready', ({ quietMs = 0 }) => {
      // At launch every query has just been read. If nothing was published since, that is enough.
      const missedNothing = firstReadAt !== null && quietMs > Date.now() - firstReadAt;
      firstReadAt = null;
      if (!missedNothing) void invalidateWhere(personal);
      if (!missedNothing || useProfile.getState().unsavedLanguage) {
        syncProfile().catch(untilNextContact);
      }
    }),
    // Whatever failed while offline has to be read again, however quiet the server was.
    onBackOnline(() => (firstReadAt = null)),
    onFrame('access.changed', () => {
      dropWhatMayBeGone();
      syncProfile().catch(untilNextContact);
    }),
    startSocket(transport),
  ];
  return () => stops.forEach((stop) => stop());
}
