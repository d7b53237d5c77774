import type { Role } from '@kp/contract/api/values';
import type { ReactNode } from 'react';
import type { Loader } from '../screens/common/deferred';
import type { Part, RosterAction, SectionTile } from '../screens/common/extensions';
import type { RouteName, ScreenProps } from '../screens/common/routing';

export type Audience = Role | 'guest';

export const SIGNED_IN: Role[] = ['parent', 'teacher', 'admin'];
export const STAFF: Role[] = ['teacher', 'admin'];
export const EVERYONE: Audience[] = ['guest', ...SIGNED_IN];

/** A tab's screen is `component` or `load` like any other; `tabs.ts` decides that it is a tab. */
export type ScreenEntry<Props = never> = {
  /** The web address and deep link, such as `albums/:albumId`. Other params go in the query. */
  path: string;
  roles: Audience[];
} & ({ load: Loader<(props: Props) => ReactNode> } | { component: (props: Props) => ReactNode });

/** All that one area of the product adds to the app. */
export type Area = {
  screens?: { [Name in RouteName]?: ScreenEntry<ScreenProps<Name>> };
  /** On the Sections tab. */
  tiles?: SectionTile[];
  /** On a teacher's roster. */
  rosterActions?: RosterAction[];
  /** Sections of the Account tab. */
  settings?: Part[];
  /** Mounted while the user is signed in, to handle frames or work a queue. They render null. */
  background?: Part[];
};

export type NamedScreen = ScreenEntry & { name: RouteName };

export const screensFor = (areas: Area[], audience: Audience): NamedScreen[] =>
  areas
    .flatMap((area) => Object.entries(area.screens ?? {}))
    .map(([name, screen]) => ({ ...screen, name: name as RouteName }))
    .filter((screen) => screen.roles.includes(audience));

export const loadersOf = (screens: NamedScreen[]) =>
  screens.flatMap((screen) => ('load' in screen ? [screen.load] : []));
