import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';

// Text breaks a word that is wider than its box, so the box is wider than the longest title.
const TEXT_BOX_WIDTH = 1400;

interface Props {
  lines: string[];
  colour: string;
}

/** Draws each of `lines` unbroken and clips it at the right edge. */
export function ClippedTitle({ lines, colour }: Props): ReactNode {
  return (
    <View style={styles.clip}>
      <View style={styles.textBox}>
        <Text variant="chip" colour={colour} isInGrid style={styles.text}>
          {lines.join('\n')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  // iOS allocates a bitmap for a Text's whole frame, so the Text does not fill the box.
  textBox: { width: TEXT_BOX_WIDTH, alignItems: 'flex-start' },
  text: { letterSpacing: -0.2 },
});
