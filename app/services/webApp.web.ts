import { currentLanguage, i18n } from '../i18n/language';
import { checkConnection } from './connection';
import { whenIdle } from './idle';

export function startWebApp() {
  const markLanguage = () => (document.documentElement.lang = currentLanguage());
  markLanguage();
  i18n.on('languageChanged', markLanguage);
  // NetInfo prefers `navigator.connection` where there is one, which can miss these.
  addEventListener('online', checkConnection);
  addEventListener('offline', checkConnection);
  // Browsers give service workers to secure pages only.
  if (!__DEV__ && isSecureContext) {
    whenIdle(() => navigator.serviceWorker.register('/sw.js').catch(checkConnection));
  }
}

/** A browser remembers a failed import, and the file may be gone with a new release. */
export const reloadCode = (_retry: () => void) => location.reload();
