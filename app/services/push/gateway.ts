import { AppState, Platform } from 'react-native';
import { currentFormat } from '../../i18n/format';
import { currentUser } from '../../stores/session';
import { request } from '../api';
import { createHandlers } from '../handlers';
import { onFrame } from '../socket';
import type { Push, PushGateway } from './push';

/** The local gateway: it emits the server's Inbox events, and whatever is passed to `fire`. */
export function createPushGateway() {
  const receivers = createHandlers<[Push]>();
  let relayed: boolean | null = null;

  const gateway: PushGateway = {
    async register(token) {
      const platform = Platform.OS === 'ios' ? 'ios' : 'android';
      ({ relayed } = await request('PUT /me/device', { body: { token, platform } }));
    },
    async unregister() {
      if (relayed === null) return;
      relayed = null;
      await request('DELETE /me/device');
    },
    onReceive: receivers.add,
  };

  const listen = () =>
    onFrame('notification.new', ({ id, kind, childId, targetRef, title, body, alert }) => {
      const user = currentUser();
      // In the background the platform shows the relay's copy, and one is enough.
      if (!alert || !user || (relayed && AppState.currentState === 'background')) return;
      const { text } = currentFormat();
      const words = { title: text(title), body: text(body) };
      receivers.call({
        id,
        userId: user.id,
        kind,
        targetRef,
        ...(childId && { childId }),
        ...words,
      });
    });

  return { ...gateway, listen, fire: receivers.call };
}
