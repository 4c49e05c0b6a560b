import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { getBadgeTint, sizes, spacing, useAccent, usePalette } from '../../theme';

interface Props {
  /** What a screen reader says for the whole row. */
  label: string;
  title?: string;
  subtitle?: ReactNode;
  freeCell: ReactNode;
  plusCell: ReactNode;
}

export function ComparisonRow({ label, title, subtitle, freeCell, plusCell }: Props): ReactNode {
  const tint = getBadgeTint(useAccent(), usePalette().card);
  return (
    <View accessible role="group" aria-label={label} style={styles.row}>
      <View style={styles.titleCell}>
        <Text variant="row">{title}</Text>
        {subtitle}
      </View>
      <View style={[styles.cell, styles.freeCell]}>{freeCell}</View>
      <View style={[styles.cell, styles.plusCell, { backgroundColor: tint.background }]}>
        {plusCell}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.row, flexDirection: 'row' },
  titleCell: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: spacing.row,
    paddingVertical: spacing.sm,
  },
  cell: { alignItems: 'center', justifyContent: 'center' },
  freeCell: { width: '16%' },
  plusCell: { width: 92 },
});
