import { STORED_FORMATS } from '@kp/contract/rules/media';
import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { exportedName, type FileExporter, type FileRef } from './exported';
import { downloadsFolder } from './folders';
import { freshSource } from './source';

async function fetchCopy(file: FileRef) {
  const { uri, headers } = await freshSource(file.publicId);
  const target = new File(downloadsFolder(), exportedName(file));
  return File.downloadFileAsync(uri, target, { headers, idempotent: true });
}

// The copy stays until sign-out, since the other app may read it after the sheet has closed.
async function share(file: FileRef) {
  const copy = await fetchCopy(file);
  await shareAsync(copy.uri, { mimeType: STORED_FORMATS[file.type].mimeType });
}

export const exporter: FileExporter = {
  share,
  open: share,
  async save(file) {
    if (!(await requestPermissionsAsync(true, [])).granted) return 'denied';
    const copy = await fetchCopy(file);
    await Asset.create(copy.uri).finally(() => copy.delete());
    return 'saved';
  },
};
