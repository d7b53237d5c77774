import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { useVideoPlayer } from 'expo-video';
import { NOW, renderScreen } from '../../testing/render';
import AlbumsScreen from '../parent/AlbumsScreen';
import GroupAlbumsScreen from '../teacher/GroupAlbumsScreen';
import UploadScreen from '../teacher/UploadScreen';
import AlbumScreen from './AlbumScreen';
import { chooseFiles } from './files/chooseFiles';
// Compiled here, so that no test waits for it.
import './files/Viewer';

jest.mock('./files/chooseFiles', () => ({ chooseFiles: jest.fn() }));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-video', () => {
  const player = { status: 'readyToPlay', addListener: () => ({ remove() {} }) };
  return { VideoView: 'VideoView', useVideoPlayer: jest.fn(() => player) };
});

const [AYLIN, NIGAR] = [randomUUID(), randomUUID()];
const page = (...items) => ({ items, nextCursor: null });
const album = { id: 'album-1', groupId: 'group-1', childId: null, title: '', date: '2025-03-12' };
const card = { ...album, updatedAt: NOW, itemCount: 2, cover: { publicId: 'file-1' } };
const item = (number, more) => ({
  id: `item-${number}`,
  publicId: `file-${number}`,
  type: 'photo',
  childIds: [AYLIN],
  createdAt: NOW,
  ...more,
});
const child = (id, firstName, status) => ({
  id,
  firstName,
  lastName: 'Əliyeva',
  attendance: { status },
});

const replies = {
  'GET /children/:id/albums': page(card),
  'GET /groups/:id/albums': page(card),
  'GET /albums/:id': album,
  'GET /albums/:id/items': page(item(1), item(2, { type: 'video', durationSec: 7, childIds: [] })),
  'GET /groups/:id/roster/:date': {
    children: [child(AYLIN, 'Aylin', 'present'), child(NIGAR, 'Nigar', 'absent')],
  },
  'PATCH /media/:id': item(1),
};
const params = { albumId: 'album-1' };
async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

test('a parent’s albums show a cover fetched with the token, and open for that child', async () => {
  const { navigations } = await renderScreen(AlbumsScreen, { replies });
  await press('Today, 2 items');
  expect(navigations).toMatchObject([{ name: 'Album', params: { ...params, childId: 'child-1' } }]);
  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
    uri: expect.stringMatching(/\/files\/file-1\?size=thumb$/),
    headers: { Authorization: 'Bearer access-1' },
    cacheKey: 'file-1.thumb',
  });
});

test('the viewer steps from a photo to a video, which streams with the token', async () => {
  const { api } = await renderScreen(AlbumScreen, { replies, params });
  await press(/^Photo,/);
  await press('Next');
  expect(await screen.findByText('Video 2 of 2')).toBeTruthy();
  await waitFor(() =>
    expect(useVideoPlayer).toHaveBeenCalledWith({
      uri: expect.stringMatching(/\/files\/file-2$/),
      headers: { Authorization: 'Bearer access-1' },
    }),
  );
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  expect(api.callsTo('GET /albums/:id/items')[0].query.childId).toBe('child-1');
});

test('a teacher sees what is untagged and changes tags from the viewer', async () => {
  const { api } = await renderScreen(AlbumScreen, { as: 'teacher', replies, params });
  expect(await screen.findByRole('button', { name: /^Video,.*Staff only$/ })).toBeTruthy();
  await press(/^Photo,/);
  await press('Tags');
  await press('Nigar', 'checkbox');
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Save' })[0]));
  await waitFor(() => expect(api.callsTo('PATCH /media/:id')).toHaveLength(1));
  expect(api.callsTo('PATCH /media/:id')[0].body).toEqual({ childIds: [AYLIN, NIGAR] });
});

test('offline, a teacher can look but not add', async () => {
  const { setOffline } = await renderScreen(GroupAlbumsScreen, { as: 'teacher', replies });
  await screen.findByText('Today');
  await setOffline(true);
  for (const name of ['Add photos', 'New album']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

test('before an upload, it says which files no parent would see', async () => {
  const file = (name) => ({ uri: `file:///${name}`, name, type: 'photo' });
  chooseFiles.mockResolvedValue([file('one.jpg'), file('two.jpg')]);
  await renderScreen(UploadScreen, { as: 'teacher', replies, params: { groupId: 'group-1' } });
  await press('Gallery');
  await press('Everyone here');
  await press('two.jpg, Tagged: 1');
  fireEvent.press(screen.getAllByRole('button', { name: 'Nobody' })[0]);
  await press('Done');
  await press('Upload (2)');
  expect(await screen.findByText(/^Without a tag: 1\./)).toBeTruthy();
  await press('Tag children');
});
