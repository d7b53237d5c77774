const DOWNLOAD_START_MS = 60_000;

export function handToBrowser(copy: File) {
  const href = URL.createObjectURL(copy);
  Object.assign(document.createElement('a'), { href, download: copy.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  return 'downloaded' as const;
}

export async function saveBytes(bytes: ArrayBuffer, name: string, mimeType: string) {
  handToBrowser(new File([bytes], name, { type: mimeType }));
}
