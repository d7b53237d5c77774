import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  CommonActions,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
  type NavigationAction,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useState, type ComponentType, type ReactNode } from 'react';
import Dock, { dockIcon } from '../components/Dock';
import { NEUTRALS } from '../config/tokens';
import { useShellWords } from '../i18n/words/shell';
import type { Loader } from '../screens/common/deferred';
import { useTabBadges } from '../stores/tabBadges';
import type { Audience, NamedScreen } from './area';
import CrashBoundary from './CrashBoundary';
import DeferredScreen from './DeferredScreen';
import { linkConfigOf, TABS_ROUTE, wantedPath, wantPath, type LinkConfig } from './links';
import { isTabOf, TAB_ICONS, TABS } from './tabs';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: NEUTRALS.white } };

/**
 * Each area's declaration has already matched a screen's props to its name. Without `memo`, every
 * move would draw all the covered screens again.
 */
const AreaScreen = memo(function AreaScreen({
  screen,
  route,
}: {
  screen: NamedScreen;
  route: object;
}) {
  type AnyScreen = ComponentType<{ route: object }>;
  const Screen = 'component' in screen ? (screen.component as AnyScreen) : null;
  return (
    <CrashBoundary>
      {Screen && <Screen route={route} />}
      {'load' in screen && (
        <DeferredScreen load={screen.load as Loader<AnyScreen>} props={{ route }} />
      )}
    </CrashBoundary>
  );
});

type Plan = { audience: Audience; screens: NamedScreen[] };

const Tabs = memo(function Tabs({ audience, screens }: Plan) {
  const t = useShellWords();
  const badges = useTabBadges();
  return (
    <Tab.Navigator tabBar={(props) => <Dock {...props} />} screenOptions={{ headerShown: false }}>
      {TABS[audience].map((name) => {
        const screen = screens.find((candidate) => candidate.name === name);
        const options = {
          title: t(name),
          tabBarIcon: dockIcon(TAB_ICONS[name]),
          tabBarBadge: badges[name],
        };
        return (
          <Tab.Screen key={name} name={name} options={options}>
            {({ route }) => screen && <AreaScreen screen={screen} route={route} />}
          </Tab.Screen>
        );
      })}
    </Tab.Navigator>
  );
});

type Props = Plan & {
  /** What to show for an address: at the start, and for each link or history entry after it. */
  resolve: (path: string, config: LinkConfig) => InitialState | undefined;
  /** Mounted beside the screens. It may navigate. */
  children?: ReactNode;
};

/** One audience's tabs with its other screens stacked above them. */
export default function Navigator({ audience, screens, resolve, children }: Props) {
  const t = useShellWords();
  const container = useNavigationContainerRef<ParamListBase>();
  const [{ linking, initialState }] = useState(() => {
    const config = linkConfigOf(screens, audience);
    const getStateFromPath = (path: string) => resolve(path, config);
    const path = wantedPath();
    wantPath('/');
    return {
      linking: {
        prefixes: ['kindergarten://', 'https://*'],
        config,
        getStateFromPath,
        getInitialURL: () => null,
      },
      initialState: getStateFromPath(path) ?? { routes: [{ name: TABS_ROUTE }] },
    };
  });

  // Lets any screen say `navigate('Today')` without knowing that it is a tab.
  const handleUnhandled = ({ type, payload }: NavigationAction) => {
    const { name = '', params } = (payload ?? {}) as { name?: string; params?: object };
    if (type === 'NAVIGATE' && isTabOf(audience, name)) {
      container.dispatch(
        CommonActions.navigate(TABS_ROUTE, { screen: name, params }, { pop: true }),
      );
    } else if (type !== 'GO_BACK') console.error(`No screen of this user's takes ${type} ${name}`);
  };

  return (
    <NavigationContainer
      ref={container}
      theme={THEME}
      linking={linking}
      initialState={initialState}
      documentTitle={{
        formatter: (options) => [options?.title, t('appName')].filter(Boolean).join(' · '),
      }}
      onUnhandledAction={handleUnhandled}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={TABS_ROUTE}>
          {() => <Tabs audience={audience} screens={screens} />}
        </Stack.Screen>
        {screens
          .filter(({ name }) => !isTabOf(audience, name))
          .map((screen) => (
            <Stack.Screen key={screen.name} name={screen.name}>
              {({ route }) => <AreaScreen screen={screen} route={route} />}
            </Stack.Screen>
          ))}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
