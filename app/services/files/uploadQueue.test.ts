import NetInfo from '@react-native-community/netinfo';
import { waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { openUserStores } from '../../stores/userStore';
import { cleanUps } from '../../testing/cleanUp';
import { refuse, startApp } from '../../testing/render';
import { hasUnsent, signOut } from '../account';
import { allowAnyNetwork, queueUploads, retryUpload, runUploads, useUploads } from './uploadQueue';

const queue = () => useUploads.getState().queue;

function draft(type) {
  const picked = new File(Paths.cache, `picked-${type}.bin`);
  picked.write('bytes');
  const file = { uri: picked.uri, name: type, mimeType: 'x/y', type };
  return { file, target: { groupId: 'group-1' }, childIds: ['child-1'], anyNetwork: false };
}

async function start(reply = {}) {
  const app = await startApp({ as: 'teacher', replies: { 'POST /media': reply } });
  const append = jest.spyOn(FormData.prototype, 'append');
  append.mockClear();
  const stop = runUploads(() => {});
  cleanUps.push(stop);
  return {
    ...app,
    stop,
    sent: (field) => append.mock.calls.filter(([name]) => name === field).map(([, value]) => value),
    setNetwork: (type) => NetInfo.addEventListener.mock.lastCall[0]({ type }),
  };
}

test('a video waits for Wi-Fi while photos go past it', async () => {
  const { sent, setNetwork } = await start();
  setNetwork('cellular');
  await queueUploads([draft('video'), draft('photo')]);
  const held = queue().map(({ file }) => new File(file.uri));
  await waitFor(() => expect(queue()).toHaveLength(1));
  expect(hasUnsent()).toBe(true);
  setNetwork('wifi');
  await waitFor(() => expect(queue()).toEqual([]));
  expect(sent('file').map(({ name }) => name)).toEqual(['photo', 'video']);
  expect(held.map((file) => file.exists)).toEqual([false, false]);
});

test('a video stops when Wi-Fi goes, and goes again when the teacher allows it', async () => {
  let finish;
  const { api, sent, setNetwork } = await start(() => new Promise((resolve) => (finish = resolve)));
  setNetwork('wifi');
  await queueUploads([draft('video')]);
  await waitFor(() => expect(finish).toBeDefined());
  setNetwork('cellular');
  finish({});
  api.replies['POST /media'] = {};
  allowAnyNetwork(queue()[0]);
  await waitFor(() => expect(queue()).toEqual([]));
  const [first, second] = sent('clientId');
  expect(second).toBe(first);
});

test('a refused upload stays with its reason, across a restart, until it is tried again', async () => {
  const { api, stop } = await start(refuse('file_damaged'));
  await queueUploads([draft('photo')]);
  await waitFor(() => expect(queue()[0].failure?.reason).toMatch(/damaged or cut off/));
  stop();
  api.replies['POST /media'] = {};
  await openUserStores('teacher-1');
  cleanUps.push(runUploads(() => {}));
  expect(queue()).toMatchObject([{ childIds: ['child-1'], failure: { temporary: false } }]);
  retryUpload(queue()[0]);
  await waitFor(() => expect(queue()).toEqual([]));
});

test('an upload that lost the connection goes by itself once it is back', async () => {
  const { setOffline } = await start();
  await setOffline(true);
  await queueUploads([draft('photo')]);
  await waitFor(() => expect(queue()[0].failure?.temporary).toBe(true));
  await setOffline(false);
  await waitFor(() => expect(queue()).toEqual([]));
});

test('signing out wipes the queue and its files', async () => {
  const { setNetwork } = await start();
  setNetwork('cellular');
  await queueUploads([draft('video')]);
  const held = new File(queue()[0].file.uri);
  expect(held.exists).toBe(true);
  await signOut();
  expect([queue(), held.exists]).toEqual([[], false]);
});
