import { StyleSheet, type TextStyle } from 'react-native';
import { FONTS } from '../config/fonts';
import { colorOf, type Tone } from '../config/tokens';

const made = new Map<string, TextStyle>();

/** One registered style for each look, where an inline one would be worked out at every render. */
export function textStyleOf(font: keyof typeof FONTS, tone: Tone, square?: number) {
  const key = `${font} ${tone} ${square}`;
  let style = made.get(key);
  if (!style) {
    const box = square
      ? { width: square, height: square, fontSize: square, lineHeight: square }
      : null;
    const look = {
      ...FONTS[font],
      color: colorOf(tone),
      ...(box && { ...box, includeFontPadding: false }),
    };
    style = StyleSheet.create({ look: look as TextStyle }).look;
    made.set(key, style);
  }
  return style;
}
