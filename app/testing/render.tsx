import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { setClock } from '../i18n/clock';
import Providers from '../Providers';
import { queryClient } from '../queries/client';
import { startData, startLiveData } from '../queries/lifecycle';
import { useConnection } from '../services/connection';
import { showLanguage } from '../services/profile';
import { endSession, startSession } from '../services/session';
import { usePreferences } from '../stores/preferences';
import { useSession } from '../stores/session';
import { cleanUps } from './cleanUp';
import { createFakeSocket } from './fakeSocket';
import { stubApi } from './stubApi';
import { tokensOf, USERS } from './users';

export { NOW, refuse } from './stubApi';
export { tokensOf, USERS };

const Stack = createNativeStackNavigator();

/**
 * Starts the real data layer on a stubbed API and the fake socket. `as` is a role, a `/me` of the
 * test's own, or `guest`.
 */
export async function startApp({ as = 'parent', language = 'en', replies = {}, live = true } = {}) {
  const me = as === 'guest' ? null : { ...(USERS[as] ?? as), language };
  const api = stubApi({ 'GET /me': me, 'POST /auth/refresh': me && tokensOf(me, 2), ...replies });
  const socket = createFakeSocket();
  const { queries } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    ...queryClient.getDefaultOptions(),
    queries: { ...queries, gcTime: Infinity, retry: false },
  });
  cleanUps.push(await startData(), async () => {
    await endSession('unauthenticated');
    queryClient.clear();
    for (const store of [useSession, useConnection, usePreferences])
      store.setState(store.getInitialState());
  });
  setClock(api.clockHeader());
  showLanguage(language);
  if (me) await startSession(tokensOf(me));
  if (me && live) cleanUps.push(startLiveData(socket.transport));
  return {
    api,
    socket,
    setOffline: (offline) =>
      act(async () => {
        api.down = offline;
        useConnection.setState({ offline });
      }),
  };
}

/** Renders one screen. `navigations` collects the `{ name, params }` that it asks to open. */
export async function renderScreen(Screen, { params, ...options } = {}) {
  const app = await startApp(options);
  const navigations = [];
  render(
    <Providers>
      <NavigationContainer
        onUnhandledAction={({ type, payload }) => navigations.push(payload ?? { type })}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tested" initialParams={params} component={Screen} />
        </Stack.Navigator>
      </NavigationContainer>
    </Providers>,
  );
  await act(async () => {});
  return { ...app, navigations };
}
