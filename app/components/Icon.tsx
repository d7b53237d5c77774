import type allGlyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import { memo } from 'react';
import { Text } from 'react-native';
import type { Tone } from '../config/tokens';
import glyphs from '../generated/glyphs';
import { textStyleOf } from './textStyles';

/** Write a name whole and in quotes: only those found in the source are shipped. */
export type IconName = keyof typeof allGlyphs;

type Props = { name: IconName; size?: number; tone?: Tone };

/** Always decoration: the control or the text beside it carries the meaning. */
export default memo(function Icon({ name, size = 22, tone = 'ink' }: Props) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={textStyleOf('icons', tone, size)}
    >
      {String.fromCodePoint(glyphs[name] ?? 32)}
    </Text>
  );
});
