import type { Catalogue } from '@kp/contract/api/catalogue';

// Only a browser gets content ahead of the app: see the web twin.

export const inlinedCatalogue = (): Catalogue | null => null;

export function dismissFirstContent() {}
