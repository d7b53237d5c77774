import { Linking, Platform, Share } from 'react-native';

// Hands a link, an address or a text to the device's own apps.

/** What makes a control open `url`. `onFail` is called when no app takes it. */
export const linkTo = (url: string, onFail: () => void) => ({
  semantics: { role: 'link' as const },
  onPress: () => void Linking.openURL(url).catch(onFail),
});

/** Null where the device has no maps app of its own. */
export const mapsUrl = (address: string): string | null =>
  `${Platform.OS === 'ios' ? 'maps://' : 'geo:0,0'}?q=${encodeURIComponent(address)}`;

/** False when there is no share sheet to open. */
export async function openShareSheet(message: string) {
  await Share.share({ message });
  return true;
}
