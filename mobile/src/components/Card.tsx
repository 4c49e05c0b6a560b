import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, usePalette } from '../theme';

/** A flat bordered surface with no padding. */
export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const { card, border } = usePalette();
  return (
    <View
      {...viewProps}
      style={[styles.card, { backgroundColor: card, borderColor: border }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, overflow: 'hidden' },
});
