import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import {
  fontFamilies,
  maxFontScales,
  textStyles,
  useToneColour,
  type TextVariant,
  type Tone,
} from '../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  weight?: keyof typeof fontFamilies;
  /** Defaults to `secondary` for the variants `secondary` and `sectionLabel`, otherwise to `text`. */
  tone?: Tone;
  /** A computed colour, such as a tint. Overrides `tone`. */
  colour?: string;
  isCentred?: boolean;
  /** Uses tabular figures, for times and counts. */
  isTabular?: boolean;
  /** Limits font scaling, for text in a cell that cannot grow. */
  isInGrid?: boolean;
  isStruck?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  tone = variant === 'secondary' || variant === 'sectionLabel' ? 'secondary' : 'text',
  colour,
  isCentred,
  isTabular,
  isInGrid,
  isStruck,
  style,
  ...textProps
}: Props): ReactNode {
  const toneColour = useToneColour(tone);
  return (
    <NativeText
      maxFontSizeMultiplier={isInGrid ? maxFontScales.grid : maxFontScales.reflowing}
      {...textProps}
      style={[
        variantStyles[variant],
        { color: colour ?? toneColour },
        weight && { fontFamily: fontFamilies[weight] },
        isCentred ? styles.centred : styles.leading,
        isTabular && styles.tabular,
        isStruck && styles.struck,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(textStyles);

const styles = StyleSheet.create({
  // Without an alignment, a right-to-left name moves to the opposite edge of its row.
  leading: { textAlign: 'left' },
  centred: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
  struck: { textDecorationLine: 'line-through' },
});
