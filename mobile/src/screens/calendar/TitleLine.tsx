import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/Text';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { textStyles } from '../../theme';
import { useGridFontScale } from './useGridFontScale';

const NO_BREAK_SPACE = '\u00A0';

interface Props {
  text: string;
  colour: string;
  /** For a line that is several days wide. An ellipsis would take a quarter of one day's width. */
  hasEllipsis?: boolean;
}

/**
 * Draws as many whole characters of `text` as fit on one line. Without `hasEllipsis`, the rest
 * wraps between characters, to lines that the fixed height hides.
 */
export function TitleLine({ text, colour, hasEllipsis }: Props): ReactNode {
  const variant = useIsNarrowScreen() ? 'narrowChip' : 'chip';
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
