import type { IconName } from '../components/Icon';
import type { Audience } from './area';

export const TAB_ICONS = {
  Branches: 'home-city',
  Courses: 'palette',
  Contacts: 'phone',
  Today: 'home-variant',
  Groups: 'account-group',
  AdminHome: 'home-variant',
  Sections: 'view-grid',
  Conversations: 'message-text',
  Account: 'account-circle',
} satisfies Record<string, IconName>;

export type TabName = keyof typeof TAB_ICONS;

/** The dock of each audience. Its other screens open above the tabs. */
export const TABS: Record<Audience, [home: TabName, ...TabName[]]> = {
  guest: ['Branches', 'Courses', 'Contacts'],
  parent: ['Today', 'Sections', 'Conversations', 'Account'],
  teacher: ['Groups', 'Sections', 'Conversations', 'Account'],
  admin: ['AdminHome', 'Sections', 'Conversations', 'Account'],
};

export const isTabOf = (audience: Audience, name: string): name is TabName =>
  TABS[audience].includes(name as TabName);
