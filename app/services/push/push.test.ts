import { act, waitFor } from '@testing-library/react-native';
import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';
import { allowAlerts, startPush, useAlerts } from '.';
import { cleanUps } from '../../testing/cleanUp';
import { emit, Notifications } from '../../testing/fakeNotifications';
import { startApp } from '../../testing/render';
import { signOut } from '../account';
import { createPushGateway } from './gateway';

const ITEM = {
  type: 'notification.new',
  id: '0195894a-0000-7000-8000-00000000002a',
  kind: 'attendance',
  childId: 'child-2',
  targetRef: 'day:2025-03-12',
  title: { az: 'Nigar bağçadadır', ru: 'Nigar в саду' },
  body: { az: '08:40' },
  alert: true,
};

function permit(answer) {
  Notifications.isRegisteredForRemoteNotifications.mockImplementation(answer);
  Notifications.ios.checkPermissions.mockImplementation(async () => ({ alert: await answer() }));
}

async function start({ relayed = false } = {}) {
  const app = await startApp({
    language: 'ru',
    replies: { 'PUT /me/device': { relayed }, 'DELETE /me/device': {}, 'POST /auth/logout': {} },
  });
  await waitFor(() => expect(app.socket.isOpen()).toBe(true));
  const [opened, gateway] = [jest.fn(), createPushGateway()];
  cleanUps.push(startPush(opened, gateway));
  await waitFor(() => expect(Notifications.registerRemoteNotifications).toHaveBeenCalled());
  return { ...app, opened, gateway };
}

const posted = () => Notifications.postLocalNotification.mock.calls;

beforeEach(() => {
  jest.clearAllMocks();
  permit(async () => true);
  AppState.currentState = 'active';
  useAlerts.setState(useAlerts.getInitialState());
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
});

test('granted: an Inbox event becomes a device alert in the user’s language, and a tap opens it', async () => {
  const { socket, opened } = await start();
  expect(PermissionsAndroid.request).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  await waitFor(() => expect(useAlerts.getState().allowed).toBe(true));
  socket.emit(ITEM);
  socket.emit({ ...ITEM, alert: false });
  expect(posted()).toEqual([
    [expect.objectContaining({ title: 'Nigar в саду', body: '08:40' }), 43],
  ]);

  const [[payload]] = posted();
  const complete = jest.fn();
  emit('NotificationOpened', { payload: { ...payload, userId: 'someone-else' } }, complete);
  emit('NotificationOpened', { payload }, complete);
  expect(opened.mock.calls).toEqual([
    [expect.objectContaining({ childId: 'child-2', targetRef: ITEM.targetRef })],
  ]);
  expect(complete).toHaveBeenCalledTimes(2);
});

test('an alert fired by hand shows, unless its conversation is on screen', async () => {
  const { gateway } = await start();
  const push = { id: ITEM.id, userId: 'parent-1', kind: 'message', title: 'Sevda', body: 'Salam' };
  useAlerts.setState({ reading: 'conversation:1' });
  gateway.fire({ ...push, targetRef: 'conversation:1' });
  gateway.fire({ ...push, targetRef: 'conversation:2' });
  expect(posted().map(([{ targetRef }]) => targetRef)).toEqual(['conversation:2']);
});

test('a token is registered, nothing shows twice, and signing out takes it back', async () => {
  const { api, socket } = await start({ relayed: true });
  await act(async () => emit('RemoteNotificationsRegistered', { deviceToken: 'token-1' }));
  await waitFor(() =>
    expect(api.callsTo('PUT /me/device')).toMatchObject([
      { body: { token: 'token-1', platform: Platform.OS } },
    ]),
  );

  const complete = jest.fn();
  emit('NotificationReceivedForeground', { payload: { targetRef: 'notes' } }, complete);
  expect(complete).toHaveBeenCalledWith({ alert: false, sound: false, badge: false });
  AppState.currentState = 'background';
  socket.emit(ITEM);
  expect(posted()).toEqual([]);

  await signOut();
  expect(api.callsTo('DELETE /me/device')).toHaveLength(1);
  expect(Notifications.removeAllDeliveredNotifications).toHaveBeenCalled();
});

test('the alert that launched the app is opened', async () => {
  const payload = { id: ITEM.id, userId: 'parent-1', targetRef: 'payments' };
  Notifications.getInitialNotification.mockResolvedValueOnce({ payload });
  const { opened } = await start();
  expect(opened).toHaveBeenCalledWith(payload);
});

test.each([
  ['denied', async () => false],
  ['failed', () => Promise.reject(new Error('no answer'))],
])(
  '%s: alerts count as off, and the way to allow them is the system’s settings',
  async (_, answer) => {
    permit(answer);
    jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const { api } = await start();
    emit('RemoteNotificationsRegistrationFailed', {});
    await waitFor(() => expect(useAlerts.getState().allowed).toBe(false));
    permit(async () => true);
    await allowAlerts();
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(useAlerts.getState().allowed).toBe(true);
    expect(api.callsTo('PUT /me/device')).toEqual([]);
  },
);
