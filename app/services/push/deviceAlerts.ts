import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { Notifications, type Notification } from 'react-native-notifications';
import { currentLanguage } from '../../i18n/language';
import { INBOX_TITLE } from '../../i18n/words/inboxTitle';
import type { DeviceAlerts } from './push';

const CHANNEL = 'inbox';
const HIGH_IMPORTANCE = 4;
const FIRST_ANDROID_THAT_ASKS = 33;

/** One number per Inbox item, so that a renewed item replaces its earlier alert. */
const numberOf = (id: string) => (parseInt(id.slice(-7), 16) || 0) + 1;

async function ask() {
  if (Platform.OS === 'android') {
    const name = INBOX_TITLE[currentLanguage()];
    Notifications.setNotificationChannel({ channelId: CHANNEL, name, importance: HIGH_IMPORTANCE });
    // The library never asks on Android.
    if (Platform.Version >= FIRST_ANDROID_THAT_ASKS) {
      await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
    }
  }
  Notifications.registerRemoteNotifications();
}

export const deviceAlerts: DeviceAlerts = {
  start({ onToken, onOpen, onPermissionChange }) {
    const events = Notifications.events();
    const open = (tapped?: Notification) => tapped?.payload.targetRef && onOpen(tapped.payload);
    const subscriptions = [
      events.registerRemoteNotificationsRegistered(({ deviceToken }) => {
        onToken(deviceToken);
        onPermissionChange();
      }),
      events.registerRemoteNotificationsRegistrationFailed(onPermissionChange),
      events.registerRemoteNotificationsRegistrationDenied(onPermissionChange),
      // iOS asks before showing anything over an open app. A relayed copy repeats the socket's.
      events.registerNotificationReceivedForeground(({ payload }, complete) => {
        const fromSocket = payload.local === 'yes';
        complete({ alert: fromSocket, sound: fromSocket, badge: false });
      }),
      events.registerNotificationOpened((tapped, complete) => {
        open(tapped);
        complete();
      }),
    ];
    void Notifications.getInitialNotification().then(open);
    ask().then(onPermissionChange, onPermissionChange);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  // Despite its name, Android's half of this call reports whether notifications are enabled.
  isAllowed: async () =>
    Platform.OS === 'ios'
      ? (await Notifications.ios.checkPermissions()).alert
      : Notifications.isRegisteredForRemoteNotifications(),

  async allow() {
    await Linking.openSettings();
    return true;
  },

  async show(push) {
    // Both platforms read the fields from the top of this object, not from its `payload`.
    const fields = { ...push, local: 'yes', android_channel_id: CHANNEL };
    Notifications.postLocalNotification(fields as unknown as Notification, numberOf(push.id));
  },

  clear: async () => Notifications.removeAllDeliveredNotifications(),
};
