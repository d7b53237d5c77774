import type { Role } from '@kp/contract/api/values';
import type { Language } from '@kp/contract/rules/language';
import { createContext, useContext, type ComponentType } from 'react';
import type { IconName } from '../../components/Icon';
import type { Hue } from '../../config/tokens';
import type { Loader } from './deferred';
import type { RouteTaking } from './routing';

/** Lower `order` comes first. The title is given here so that the area's words need not load. */
type Entry = { order: number; title: Record<Language, string>; icon: IconName; hue: Hue };

export type TileStatus = { subtitle?: string; badge?: string | number };

export type SectionTile = Entry & {
  roles: Role[];
  screen: RouteTaking<undefined>;
  /** A module whose default export is a hook that gives the live caption and badge. */
  status?: Loader<() => TileStatus>;
};

/** A shortcut on a teacher's roster. Its screen opens with `{ groupId }`. */
export type RosterAction = Entry & { screen: RouteTaking<{ groupId: string }> };

/** A component that takes no props, for these roles. */
export type Part = { roles: Role[]; load: Loader<ComponentType> };

/** What the areas add to shared screens, already cut to the user's role and sorted. */
export type Extensions = { tiles: SectionTile[]; rosterActions: RosterAction[]; settings: Part[] };

export const ExtensionsContext = createContext<Extensions>({
  tiles: [],
  rosterActions: [],
  settings: [],
});

export const useExtensions = () => useContext(ExtensionsContext);
