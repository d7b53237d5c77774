const listeners = new Map();

/** Plays the native side: `emit('NotificationOpened', …)` calls that event's listener. */
export const emit = (event, ...args) => listeners.get(event)(...args);

const register = (event) => (listener) => {
  listeners.set(event, listener);
  return { remove: () => listeners.delete(event) };
};

export const Notifications = {
  events: () => new Proxy({}, { get: (_, name) => register(name.replace('register', '')) }),
  getInitialNotification: jest.fn(async () => undefined),
  registerRemoteNotifications: jest.fn(),
  isRegisteredForRemoteNotifications: jest.fn(async () => true),
  setNotificationChannel: jest.fn(),
  postLocalNotification: jest.fn(),
  removeAllDeliveredNotifications: jest.fn(),
  ios: { checkPermissions: jest.fn(async () => ({ alert: true })) },
};
