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
  // The divider is on top, because FlashList can let a cell cover the previous one by a pixel.
  segment: { borderWidth: 1, borderBottomWidth: 0, overflow: 'hidden' },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
