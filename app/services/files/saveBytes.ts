import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { downloadsFolder } from './folders';

/** Hands a document to the user: the share sheet on a phone, a download in a browser. */
export async function saveBytes(bytes: ArrayBuffer, name: string, mimeType: string) {
  const copy = new File(downloadsFolder(), name);
  copy.create({ overwrite: true });
  copy.write(new Uint8Array(bytes));
  await shareAsync(copy.uri, { mimeType });
}
