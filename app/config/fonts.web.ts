import black from '../generated/Roboto-Black.woff2';
import bold from '../generated/Roboto-Bold.woff2';
import regular from '../generated/Roboto-Regular.woff2';
import icons from '../generated/icons.woff2';

const fontFamily = 'KitText, Roboto, system-ui, sans-serif';

export const FONTS = {
  regular: { fontFamily, fontWeight: '400' },
  bold: { fontFamily, fontWeight: '700' },
  black: { fontFamily, fontWeight: '900' },
  icons: { fontFamily: 'KitIcons' },
};

for (const [weight, url] of Object.entries({ 400: regular, 700: bold, 900: black })) {
  document.fonts.add(new FontFace('KitText', `url(${url})`, { weight, display: 'swap' }));
}
document.fonts.add(new FontFace('KitIcons', `url(${icons})`, { display: 'block' }));

/** A browser draws text in a system font until ours arrives, so nothing waits. */
export const useFontsReady = () => true;
