import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, usePalette } from '../theme';
import { RowGroup } from './RowGroup';

const TITLE_WIDTHS = ['62%', '48%', '70%', '55%'] as const;

export function Skeleton(): ReactNode {
  const fill = { backgroundColor: usePalette().control };
  return (
    <RowGroup accessible role="progressbar" aria-label="Loading" style={styles.card}>
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={[styles.circle, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, fill, { width }]} />
            <View style={[styles.line, styles.subtitle, fill]} />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.row },
  circle: { width: 24, height: 24, borderRadius: 12 },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 12, borderRadius: 6 },
  subtitle: { height: 10, width: '30%' },
});
