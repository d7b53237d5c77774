import type { Language } from '@kp/contract/rules/language';
import { createDeviceStore } from './deviceStore';

type Preferences = {
  /** Null until someone has chosen; the device's language stands in. */
  language: Language | null;
  /** Whoever chose "Browse as guest" starts at the branches from then on. */
  browsesAsGuest: boolean;
};

export const usePreferences = createDeviceStore<Preferences>('preferences', {
  language: null,
  browsesAsGuest: false,
});
