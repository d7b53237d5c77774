import type { TargetRef } from '@kp/contract/api/frames';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { currentUser } from '../../stores/session';
import { beforeSignOut, onSignOut, untilNextContact } from '../account';
import { onForeground } from '../connection';
import { onFrame } from '../socket';
import { deviceAlerts } from './deviceAlerts';
import { createPushGateway } from './gateway';
import type { Push } from './push';

/** `allowed` is null until the device has answered. `reading` is what needs no alert right now. */
export const useAlerts = create<{ allowed: boolean | null; reading: TargetRef | null }>(() => ({
  allowed: null,
  reading: null,
}));

export const checkPermission = async () =>
  useAlerts.setState({ allowed: await deviceAlerts.isAllowed().catch(() => false) });

export const allowAlerts = () => deviceAlerts.allow().finally(checkPermission);

onSignOut(() => deviceAlerts.clear());

/** Shows the signed-in user's alerts on the device until the returned function is called. */
export function startPush(onOpen: (push: Push) => void, gateway = createPushGateway()) {
  let token: string | null = null;
  const register = () => token && gateway.register(token).catch(untilNextContact);
  const stops = [
    gateway.listen(),
    gateway.onReceive((push) => {
      const onScreen = useAlerts.getState().reading === push.targetRef;
      if (!onScreen || AppState.currentState !== 'active') void deviceAlerts.show(push);
    }),
    deviceAlerts.start({
      onToken(fresh) {
        token = fresh;
        void register();
      },
      onOpen: (push) => push.userId === currentUser()?.id && onOpen(push),
      onPermissionChange: checkPermission,
    }),
    // A changed password starts a new sign-in, which has no device yet.
    onFrame('ready', register),
    onForeground(checkPermission),
    beforeSignOut(gateway.unregister),
  ];
  void checkPermission();
  return () => stops.forEach((stop) => stop());
}
