import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useToneColour, type Tone } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** A computed colour, such as a tint. Overrides `tone`. */
  colour?: string;
}

/** A decorative icon. The control or row that contains it carries the accessible label. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = 'secondary',
  colour,
}: Props): ReactNode {
  const toneColour = useToneColour(tone);
  // The font is loaded before the first screen, so Ionicons' two wrapping components add only cost.
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: colour ?? toneColour }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily() },
});
