import { Share } from 'react-native';

/** Offers text to the other apps on the device. */
export async function share(text: string) {
  await Share.share({ message: text });
}
