import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Skeleton from '../components/Skeleton';
import Providers from '../Providers';
import { queryClient } from '../queries/client';
import { ExtensionsContext } from '../screens/common/extensions';
import { exchange, http } from '../services/http';
import { startSession } from '../services/session';
import { startDemoServer } from '../testing/demoServer';
import { startApp } from '../testing/render';
import { screensFor } from './area';
import catalogue from './areas/catalogue';
import entry from './areas/entry';
import { planFor } from './SignedInNavigator';

jest.mock('expo-media-library', () => ({}));
// Nothing has a size here, and a list without one draws no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(400),
    measureFirstChildLayout: sized(400),
    measureItemLayout: sized(120),
  };
});

const Stack = createNativeStackNavigator();
const language = Platform.OS === 'ios' ? 'az' : 'ru';
const signedIn = {};
let server, ids;

const OVER_HTTP = { adapter: 'http', proxy: false };
const read = (role, route, id) =>
  exchange(route, { params: { id } }, { token: signedIn[role].accessToken });
const firstId = async (...request) => (await read(...request)).items[0].id;

beforeAll(async () => {
  server = await startDemoServer();
  Object.assign(http.defaults, OVER_HTTP, { baseURL: `${server.url}/api` });
  for (const login of ['parent', 'teacher', 'admin']) {
    const body = { login, password: 'demo-password' };
    signedIn[login] = { ...(await exchange('POST /auth/login', { body })), language };
  }
  const childId = signedIn.parent.children[0].id;
  const groupId = signedIn.teacher.groups[0].id;
  const { branches } = await exchange('GET /catalogue');
  const [subject] = (await read('parent', 'GET /children/:id/subjects', childId)).items;
  ids = {
    childId,
    groupId,
    type: 'meal',
    subjectId: subject.id,
    homeworkId: await firstId('teacher', 'GET /groups/:id/homework', groupId),
    albumId: await firstId('parent', 'GET /children/:id/albums', childId),
    eventId: await firstId('parent', 'GET /children/:id/events', childId),
    branches: branches[0].id,
    catalogue: branches[0].id,
    courses: branches[0].courses[0].id,
    services: branches[0].services[0].id,
  };
}, 120_000);

afterAll(() => server.stop());

/** A record of the demo for each `:name` in a screen's address. */
async function paramsFor(role, path) {
  const lists = { conversationId: 'GET /conversations', announcementId: 'GET /announcements' };
  const params = { upload: { groupId: ids.groupId }, notes: { childId: ids.childId } }[path] ?? {};
  for (const [, name] of path.matchAll(/:(\w+)/g)) {
    const known = ids[name === 'id' ? path.split('/')[0] : name];
    params[name] = known ?? (await firstId(role, lists[name]));
  }
  return params;
}

describe.each(['guest', 'parent', 'teacher', 'admin'])('%s', (role) => {
  const { screens, extensions } =
    role === 'guest' ? { screens: screensFor([entry, catalogue], role) } : planFor(role);

  test.each(screens)('$name renders the demo’s data', async ({ name, path, component, load }) => {
    await startApp({ as: 'guest', language });
    Object.assign(http.defaults, OVER_HTTP);
    if (role !== 'guest') await startSession(signedIn[role]);
    const params = await paramsFor(role, path);
    const Screen = component ?? (await load()).default;
    // Replies arrive outside `act`, which is no fault of a screen's.
    const faults = [];
    jest.spyOn(console, 'error').mockImplementation((...parts) => {
      if (!String(parts[0]).includes('act(')) faults.push(parts.join(' '));
    });
    render(
      <ExtensionsContext value={extensions}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name={name} component={Screen} initialParams={params} />
          </Stack.Navigator>
        </NavigationContainer>
      </ExtensionsContext>,
      { wrapper: Providers },
    );
    await waitFor(
      () => {
        expect(queryClient.isFetching()).toBe(0);
        expect(screen.UNSAFE_queryAllByType(Skeleton).length).toBe(0);
      },
      { timeout: 120_000, interval: 10 },
    );
    await act(() => new Promise((resolve) => setTimeout(resolve)));

    const failed = queryClient.getQueryCache().findAll({ predicate: ({ state }) => state.error });
    expect([...faults, ...failed.map(({ queryHash }) => queryHash)]).toEqual([]);
    expect(screen.getAllByText(/\p{L}/u).length).toBeGreaterThan(0);
    const unfilled = screen.queryAllByText(/undefined|NaN|\{\{|\[object/);
    expect(unfilled.map(({ props }) => String(props.children))).toEqual([]);
  });
});
