import { Directory, File, Paths } from 'expo-file-system';
import type { PickedFile } from './picked';

const downloads = () => new Directory(Paths.cache, 'downloads');
const outgoing = () => new Directory(Paths.document, 'outgoing');

function created(folder: Directory) {
  folder.create({ idempotent: true });
  return folder;
}

export const downloadsFolder = () => created(downloads());

/** A picker's file sits in a cache that the system may empty. One that awaits sending must not. */
export async function holdForUpload(key: string, picked: PickedFile): Promise<PickedFile> {
  const held = new File(created(outgoing()), key + Paths.extname(picked.uri));
  await new File(picked.uri).move(held);
  return { ...picked, uri: held.uri };
}

/** Found by name, since the app's folder moves when iOS updates the app. */
const heldFile = ({ uri }: PickedFile) => new File(outgoing(), Paths.basename(uri));

export function findHeld(picked: PickedFile): PickedFile | null {
  const held = heldFile(picked);
  return held.exists ? { ...picked, uri: held.uri } : null;
}

export function releaseHeld(picked: PickedFile) {
  const held = heldFile(picked);
  if (held.exists) held.delete();
}

export async function wipeFolders() {
  for (const folder of [downloads(), outgoing()]) if (folder.exists) folder.delete();
}
