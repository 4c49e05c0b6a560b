import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/Text';
import { useWindow } from '../../hooks/useWindow';
import { textStyles } from '../../theme';
import { useGridFontScale } from './useGridFontScale';

const NO_BREAK_SPACE = '\u00A0';
const MIN_REGULAR_SCREEN_WIDTH = 360;

interface Props {
  text: string;
  colour: string;
  /** For a line that is several days wide. An ellipsis would take a quarter of one day's width. */
  hasEllipsis?: boolean;
}

/**
 * Draws as much of `text` as fits on one line. Without `hasEllipsis`, the rest wraps between
 * characters, to lines that the fixed height hides; iOS clips the line at its edge instead.
 */
export function TitleLine({ text, colour, hasEllipsis }: Props): ReactNode {
  const variant = useWindow().width < MIN_REGULAR_SCREEN_WIDTH ? 'narrowChip' : 'chip';
  const height = textStyles[variant].lineHeight * useGridFontScale();
  return (
    <Text
      variant={variant}
      colour={colour}
      numberOfLines={hasEllipsis ? 1 : undefined}
      isInGrid
      style={[styles.line, { height }]}
    >
      {text.replaceAll(' ', NO_BREAK_SPACE)}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, overflow: 'hidden', letterSpacing: -0.2 },
});
