import { typeOfMime, type DevicePicker, type PickedFile, type PickRequest } from './picked';

const PHOTOS = 'image/jpeg,image/png,image/webp,image/heic,.heic';
const VIDEOS = 'video/mp4,video/quicktime';

function acceptedBy({ source, video }: PickRequest) {
  if (source === 'camera') return 'image/*';
  if (source === 'camcorder') return 'video/*';
  if (source === 'document') return `application/pdf,${PHOTOS}`;
  return video ? `${PHOTOS},${VIDEOS}` : PHOTOS;
}

/** Unknown when the browser cannot play it. The server measures it anyway. */
const secondsOf = (uri: string) =>
  new Promise<number | undefined>((resolve) => {
    const player = Object.assign(document.createElement('video'), { preload: 'metadata' });
    player.onloadedmetadata = player.onerror = () =>
      resolve(Number.isFinite(player.duration) ? player.duration : undefined);
    player.src = uri;
  });

async function describe(file: File): Promise<PickedFile> {
  const uri = URL.createObjectURL(file);
  const type = typeOfMime(file.type);
  const seconds = type === 'video' ? await secondsOf(uri) : undefined;
  return { uri, file, name: file.name, mimeType: file.type, type, bytes: file.size, seconds };
}

/** A browser's file chooser needs no permission, and opens the camera on a phone. */
export const pickOnDevice: DevicePicker = (request) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      hidden: true,
      accept: acceptedBy(request),
      multiple: (request.limit ?? 1) > 1,
    });
    if (request.source.startsWith('cam')) input.setAttribute('capture', 'environment');
    input.onchange = input.oncancel = () => {
      resolve(Promise.all(Array.from(input.files ?? [], describe)));
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
