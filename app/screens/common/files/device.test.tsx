import { act, waitFor } from '@testing-library/react-native';
import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import * as MediaLibrary from 'expo-media-library';
import * as Sharing from 'expo-sharing';
import { Linking } from 'react-native';
import { dismissToast, useOverlays } from '../../../components/overlays';
import { signOut } from '../../../services/account';
import { startApp } from '../../../testing/render';
import { exportFile } from './exportFile';
import { chooseFiles } from './chooseFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: jest.fn(),
  Asset: { create: jest.fn() },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const MB = 1024 * 1024;
const stored = { publicId: 'abcdef12-3456', type: 'photo' };
const asset = (fileName, more) => ({
  uri: `file:///${fileName}`,
  fileName,
  type: 'image',
  ...more,
});
const overlays = useOverlays.getState;

function allow(granted) {
  for (const ask of [
    ImagePicker.requestCameraPermissionsAsync,
    ImagePicker.requestMediaLibraryPermissionsAsync,
    MediaLibrary.requestPermissionsAsync,
  ]) {
    ask.mockResolvedValue({ granted });
  }
}

async function expectSettingsOffered(title) {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await waitFor(() =>
    expect(overlays().question).toMatchObject({ title, confirmLabel: 'Open Settings' }),
  );
  await act(async () => overlays().question.answer(true));
  expect(openSettings).toHaveBeenCalledTimes(1);
}

beforeEach(async () => {
  jest.clearAllMocks();
  allow(true);
  await startApp();
});
afterEach(() => {
  dismissToast();
  overlays().question?.answer(false);
});

describe('picking', () => {
  test('granted: files within the limits are given, and the others are named', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({
      assets: [
        asset('fine.heic', { fileSize: 15 * MB }),
        asset('huge.jpg', { fileSize: 16 * MB }),
        asset('minute.mov', { type: 'video', fileSize: 90 * MB, duration: 60_030 }),
        asset('long.mov', { type: 'video', duration: 61_000 }),
      ],
    });
    const files = await chooseFiles({ source: 'library', video: true, limit: 9 });
    expect(files.map(({ name, type }) => `${name} ${type}`)).toEqual([
      'fine.heic photo',
      'minute.mov video',
    ]);
    expect(overlays().question.message).toBe(
      'huge.jpg: A photo can be 15 MB at most.\nlong.mov: A video can be 60 seconds at most.',
    );
  });

  test('the camera stops a video at one minute, and backing out says nothing', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await chooseFiles({ source: 'camcorder' })).toEqual([]);
    expect(ImagePicker.launchCameraAsync.mock.calls[0][0]).toMatchObject({
      mediaTypes: ['videos'],
      videoMaxDuration: 60,
    });
    expect([overlays().question, overlays().message]).toEqual([undefined, undefined]);
  });

  test('a document needs no permission', async () => {
    allow(false);
    const task = {
      uri: 'file:///task.pdf',
      name: 'task.pdf',
      size: 9,
      mimeType: 'application/pdf',
    };
    DocumentPicker.getDocumentAsync.mockResolvedValue({ assets: [task] });
    expect(await chooseFiles({ source: 'document' })).toMatchObject([{ type: 'pdf', bytes: 9 }]);
  });

  test.each([
    ['camera', 'Allow the camera'],
    ['library', 'Allow access to photos'],
  ])('denied: the %s is explained, with a link to settings', async (source, title) => {
    allow(false);
    const picking = chooseFiles({ source });
    await expectSettingsOffered(title);
    expect(await picking).toEqual([]);
  });

  test('failed: it says so', async () => {
    ImagePicker.launchCameraAsync.mockRejectedValue(new Error('no camera'));
    expect(await chooseFiles({ source: 'camera' })).toEqual([]);
    expect(overlays().message).toMatchObject({ failed: true });
  });
});

describe('saving and sharing', () => {
  test('granted: the file is fetched with the token, saved, and its copy removed', async () => {
    const download = jest.spyOn(File, 'downloadFileAsync');
    MediaLibrary.Asset.create.mockResolvedValue({});
    await exportFile('save', stored);
    const [address, target, { headers }] = download.mock.calls[0];
    expect([address, headers]).toEqual([
      expect.stringMatching(/\/api\/files\/abcdef12-3456$/),
      { Authorization: 'Bearer access-1' },
    ]);
    expect(MediaLibrary.Asset.create).toHaveBeenCalledWith(
      expect.stringMatching(/photo-abcdef12\.jpg$/),
    );
    expect([overlays().message.text, target.exists]).toEqual(['Saved to your gallery', false]);
  });

  test('denied: it is explained, with a link to settings', async () => {
    allow(false);
    const saving = exportFile('save', stored);
    await expectSettingsOffered('Allow access to photos');
    await saving;
    expect(MediaLibrary.Asset.create).not.toHaveBeenCalled();
  });

  test.each(['save', 'share'])('failed: %s says so', async (way) => {
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error('offline'));
    await exportFile(way, stored);
    expect(overlays().message).toMatchObject({ failed: true });
  });

  test('a shared copy stays for the other app, until sign-out', async () => {
    await exportFile('share', { ...stored, type: 'video' });
    const [uri, options] = Sharing.shareAsync.mock.calls[0];
    expect([new File(uri).exists, options]).toEqual([true, { mimeType: 'video/mp4' }]);
    await signOut();
    expect(new File(uri).exists).toBe(false);
  });
});
