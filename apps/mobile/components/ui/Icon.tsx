import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, Text } from 'react-native';

import { type IconName, size as sizes, type Tone, useInk } from '@/theme';

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** One glyph of a font that the app loads at launch. The library's component checks that for each. */
export function Icon({ name, tone = 'tint', size = sizes.icon }: Props) {
  const ink = useInk(tone);
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, ink, { fontSize: size }]}>
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: MaterialCommunityIcons.getFontFamily(), userSelect: 'none' },
});
