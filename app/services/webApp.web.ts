import { currentLanguage, i18n } from '../i18n/language';
import { checkConnection } from './connection';

async function keepForOffline({ serviceWorker }: Navigator) {
  const wasControlled = serviceWorker.controller !== null;
  // A new release replaces the page at once only while nobody has touched it.
  serviceWorker.addEventListener('controllerchange', () => {
    if (wasControlled && navigator.userActivation?.hasBeenActive === false) location.reload();
  });
  await serviceWorker.register('/sw.js');
  const registration = await serviceWorker.ready;
  new PerformanceObserver((loaded) => {
    const addresses = loaded.getEntries().map((entry) => entry.name);
    registration.active?.postMessage(
      addresses.filter((address) => /\/(assets|catalogue)\//.test(address)),
    );
  }).observe({ type: 'resource', buffered: true });
}

export function startWebApp() {
  const markLanguage = () => (document.documentElement.lang = currentLanguage());
  markLanguage();
  i18n.on('languageChanged', markLanguage);
  // NetInfo prefers `navigator.connection` where there is one, which can miss these.
  addEventListener('online', checkConnection);
  addEventListener('offline', checkConnection);
  // Browsers give service workers to secure pages only.
  if (!__DEV__ && 'serviceWorker' in navigator) keepForOffline(navigator).catch(checkConnection);
}

/** A browser remembers a failed import, and the file may be gone with a new release. */
export const reloadCode = (_retry: () => void) => location.reload();
