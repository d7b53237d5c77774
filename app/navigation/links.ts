import { getStateFromPath, type ParamListBase, type PathConfigMap } from '@react-navigation/native';
import { Linking } from 'react-native';
import type { Audience, NamedScreen } from './area';
import { isTabOf } from './tabs';

/** The name of the screen that holds the tabs. */
export const TABS_ROUTE = 'Tabs';

export function linkConfigOf(screens: NamedScreen[], audience: Audience) {
  const pathsOf = (some: NamedScreen[]) =>
    Object.fromEntries(some.map(({ name, path }) => [name, path]));
  const paths = {
    ...pathsOf(screens.filter(({ name }) => !isTabOf(audience, name))),
    [TABS_ROUTE]: { screens: pathsOf(screens.filter(({ name }) => isTabOf(audience, name))) },
  };
  // The tabs lie under whatever a link opens, so there is always a way back.
  return { initialRouteName: TABS_ROUTE, screens: paths as PathConfigMap<ParamListBase> };
}

export type LinkConfig = ReturnType<typeof linkConfigOf>;

/** Undefined for an address that this audience has no screen for, or that cannot be decoded. */
export function stateOf(path: string, config: LinkConfig) {
  try {
    return getStateFromPath(path, config);
  } catch {
    return undefined;
  }
}

/** Takes `https://host/today` and `kindergarten://today` alike. */
export const pathOfUrl = (url: string) =>
  `/${url.replace(/^(https?:\/\/[^/?#]*|[\w+.-]+:\/\/)\/*/, '').replace(/#.*/, '')}`;

/** The address that the app was opened at, until a navigator has shown it. */
let wanted = '/';

export const wantedPath = () => wanted;

export function wantPath(path: string) {
  wanted = path;
}

export async function readLaunchLink() {
  const url = await Linking.getInitialURL();
  // The development client is launched by a link of its own.
  if (url && !url.includes('expo-development-client')) wantPath(pathOfUrl(url));
}
