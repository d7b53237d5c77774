import type { Page } from '@playwright/test';
import type { Language } from '../../contract/rules/language';
import type { Api } from './api';

export type Shot = {
  name: string;
  /** `newcomer`, `guest` or a demo login. */
  as: string;
  /** An address, or a way to find one with the API of the same login (`admin`'s for a guest). */
  path: string | ((api: Api) => string | Promise<string>);
  /** Brings the page to the state to be pictured. */
  prepare?: (page: Page, language: Language) => Promise<unknown>;
};
