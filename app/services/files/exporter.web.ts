import { STORED_FORMATS } from '@kp/contract/rules/media';
import { requestBytes } from '../api';
import { exportedName, type FileExporter, type FileRef } from './exported';
import { handToBrowser } from './saveBytes.web';
import { fileCall } from './source';

async function fetchCopy(file: FileRef) {
  const bytes = await requestBytes('GET /files/:publicId', fileCall(file.publicId));
  return new File([bytes], exportedName(file), { type: STORED_FORMATS[file.type].mimeType });
}

export const exporter: FileExporter = {
  save: async (file) => handToBrowser(await fetchCopy(file)),
  open: async (file) => void handToBrowser(await fetchCopy(file)),
  // Desktop browsers have no share sheet, and phones refuse one long after the tap.
  async share(file) {
    const copy = await fetchCopy(file);
    if (!navigator.canShare?.({ files: [copy] })) return void handToBrowser(copy);
    await navigator.share({ files: [copy] }).catch((error: Error) => {
      if (error.name !== 'AbortError') handToBrowser(copy);
    });
  },
};
