import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/Text';

// Text breaks a word that is wider than its parent, unless a negative margin makes room for it.
const MAX_TITLE_WIDTH = 1400;

interface Props {
  lines: string[];
  colour: string;
}

/**
 * Draws each of `lines` unbroken. The parent clips them, and must not stretch its children: iOS
 * allocates a bitmap for the whole frame of a Text.
 */
export function ClippedTitle({ lines, colour }: Props): ReactNode {
  return (
    <Text variant="chip" colour={colour} isInGrid style={styles.text}>
      {lines.join('\n')}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { marginRight: -MAX_TITLE_WIDTH, letterSpacing: -0.2 },
});
