import { useFonts } from 'expo-font';
import type { TextStyle } from 'react-native';
import black from '../generated/Roboto-Black.ttf';
import bold from '../generated/Roboto-Bold.ttf';
import regular from '../generated/Roboto-Regular.ttf';
import icons from '../generated/icons.ttf';

export const FONTS = {
  regular: { fontFamily: 'KitRegular' },
  bold: { fontFamily: 'KitBold' },
  black: { fontFamily: 'KitBlack' },
  icons: { fontFamily: 'KitIcons' },
} satisfies Record<string, TextStyle>;

/** True once text can be drawn. A font that fails to load leaves the system's in its place. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts({
    KitRegular: regular,
    KitBold: bold,
    KitBlack: black,
    KitIcons: icons,
  });
  return loaded || error !== null;
}
