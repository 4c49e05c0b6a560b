import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';

// Text breaks a word that is wider than its box, so the box extends far past the clipping edge.
const HIDDEN_WIDTH = 600;

interface Props {
  lines: string[];
  colour: string;
}

/** Draws each of `lines` unbroken and clips it at the right edge. */
export function ClippedTitle({ lines, colour }: Props): ReactNode {
  return (
    <View style={styles.clip}>
      <Text
        variant="chip"
        colour={colour}
        numberOfLines={lines.length}
        isInGrid
        style={styles.text}
      >
        {lines.join('\n')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  text: { marginRight: -HIDDEN_WIDTH, letterSpacing: -0.2, textAlign: 'left' },
});
