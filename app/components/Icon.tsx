import type allGlyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import { Text } from 'react-native';
import { FONTS } from '../config/fonts';
import { colorOf, type Tone } from '../config/tokens';
import glyphs from '../generated/glyphs';

/** Write a name whole and in quotes: only those found in the source are shipped. */
export type IconName = keyof typeof allGlyphs;

type Props = { name: IconName; size?: number; tone?: Tone };

/** Always decoration: the control or the text beside it carries the meaning. */
export default function Icon({ name, size = 22, tone = 'ink' }: Props) {
  const box = { width: size, height: size, fontSize: size, lineHeight: size };
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[FONTS.icons, box, { color: colorOf(tone), includeFontPadding: false }]}
    >
      {String.fromCodePoint(glyphs[name] ?? 32)}
    </Text>
  );
}
