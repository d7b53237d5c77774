import { createHandlers } from '../handlers';
import type { DeviceAlerts, Push } from './push';

// Safari on a phone has no notifications, and a page on plain HTTP has no service worker.
const permission = () => globalThis.Notification?.permission ?? 'denied';
const worker = () => navigator.serviceWorker?.getRegistration();

const taps = createHandlers<[Push]>();
const shown = new Map<string, Notification>();

export const deviceAlerts: DeviceAlerts = {
  start({ onOpen }) {
    const fromWorker = ({ data }: MessageEvent) => data?.tapped && onOpen(data.tapped);
    navigator.serviceWorker?.addEventListener('message', fromWorker);
    const stop = taps.add(onOpen);
    return () => {
      stop();
      navigator.serviceWorker?.removeEventListener('message', fromWorker);
    };
  },

  isAllowed: async () => permission() === 'granted',

  allow: async () =>
    permission() === 'default' && (await Notification.requestPermission()) === 'granted',

  async show(push) {
    if (permission() !== 'granted') return;
    const options = { body: push.body, tag: push.id, renotify: true, data: push };
    try {
      const alert = new Notification(push.title, options);
      shown.set(push.id, alert);
      alert.onclick = () => {
        window.focus();
        alert.close();
        taps.call(push);
      };
    } catch {
      // Chrome on Android shows them only through the service worker.
      await (await worker())?.showNotification(push.title, options);
    }
  },

  async clear() {
    const ofWorker = (await (await worker())?.getNotifications?.()) ?? [];
    for (const alert of [...shown.values(), ...ofWorker]) alert.close();
    shown.clear();
  },
};
