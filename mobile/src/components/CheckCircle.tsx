import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette, useToneColour, type Tone } from '../theme';
import { Icon } from './Icon';

export interface CheckCircleProps {
  isChecked: boolean;
  size?: number;
  tone?: Tone;
}

/** The indicator of a row that is a checkbox as a whole. Checkbox is the standalone control. */
export function CheckCircle({
  isChecked,
  size = 24,
  tone = 'accent',
}: CheckCircleProps): ReactNode {
  const palette = usePalette();
  const accent = useToneColour(tone);
  const colours = isChecked
    ? { borderColor: accent, backgroundColor: accent }
    : { borderColor: palette.outline };

  return (
    <View style={[styles.circle, { width: size, height: size, borderRadius: size / 2 }, colours]}>
      {isChecked && <Icon name="checkmark" size={Math.round(size * 0.68)} tone="onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
});
