import type { Catalogue } from '@kp/contract/api/catalogue';
import { FIRST_CONTENT_ID, FIRST_DATA_ID } from '@kp/contract/api/firstContent';
import { setClock } from '../i18n/clock';

/** The catalogue that the server put into the page. It is given out once. */
export function inlinedCatalogue(): Catalogue | null {
  const data = document.getElementById(FIRST_DATA_ID);
  if (!data) return null;
  data.remove();
  setClock(data.dataset.clock ?? '');
  return JSON.parse(data.textContent) as Catalogue;
}

/** Uncovers the app, which has been drawn under the server's plain page. */
export const dismissFirstContent = () => document.getElementById(FIRST_CONTENT_ID)?.remove();
