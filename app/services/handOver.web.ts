/** A real anchor, so that a long press or a right click offers what it does on any page. */
export const linkTo = (url: string, _onFail: () => void) => ({
  semantics: {
    role: 'link' as const,
    href: url,
    hrefAttrs: url.startsWith('http')
      ? { target: '_blank', rel: 'noopener noreferrer' }
      : undefined,
  },
  onPress() {},
});

export function mapsUrl(address: string): string | null {
  const query = `?q=${encodeURIComponent(address)}`;
  if (/iPhone|iPad|Macintosh/.test(navigator.userAgent)) return `maps://${query}`;
  return /Android/.test(navigator.userAgent) ? `geo:0,0${query}` : null;
}

export async function openShareSheet(message: string) {
  if (!('share' in navigator)) return false;
  // Closing the sheet is reported as an error too.
  return navigator.share({ text: message }).then(
    () => true,
    (error: Error) => error.name === 'AbortError',
  );
}
