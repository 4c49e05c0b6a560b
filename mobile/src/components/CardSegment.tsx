import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, usePalette } from '../theme';

interface Props extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualised list. Consecutive segments look like one RowGroup. */
export function CardSegment({ isFirst, isLast, style, ...viewProps }: Props): ReactNode {
  const { card, border } = usePalette();
  return (
    <View
      {...viewProps}
      style={[
        styles.segment,
        { backgroundColor: card, borderColor: border },
        isFirst && styles.first,
        isLast && styles.last,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  segment: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
