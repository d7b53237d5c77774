import type { PickedFile } from './picked';

// A browser holds a picked file for as long as the page is open.

export const holdForUpload = async (_key: string, picked: PickedFile) => picked;

export const findHeld = (picked: PickedFile) => (picked.file instanceof Blob ? picked : null);

export const releaseHeld = ({ uri }: PickedFile) => URL.revokeObjectURL(uri);

export async function wipeFolders() {}
