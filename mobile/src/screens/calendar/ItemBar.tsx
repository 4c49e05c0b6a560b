import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Bar } from '../../lib/calendar/barLayout';
import type { EpochDay } from '../../lib/calendar/epochDays';
import { radii } from '../../theme';
import { ItemLabel } from './ItemLabel';
import { useItemTint } from './useItemTint';

export const CHIP_GAP = 2;
const BAR_HEIGHT = 18;
export const BAR_ROW_HEIGHT = BAR_HEIGHT + CHIP_GAP;

interface Props {
  bar: Bar;
  weekStart: EpochDay;
  columnWidth: number;
}

/**
 * A bar across the columns of a week. An end is square where the item continues in another week.
 * Touches reach the day beneath it.
 */
export function ItemBar({ bar, weekStart, columnWidth }: Props): ReactNode {
  const { item, firstDay, lastDay, rowIndex } = bar;
  const tint = useItemTint(item);
  const isStart = firstDay === item.firstDay;
  const style = [
    styles.bar,
    isStart && styles.start,
    lastDay === item.lastDay && styles.end,
    {
      top: rowIndex * BAR_ROW_HEIGHT,
      left: (firstDay - weekStart) * columnWidth + CHIP_GAP / 2,
      width: (lastDay - firstDay + 1) * columnWidth - CHIP_GAP,
      backgroundColor: tint.background,
    },
  ];

  return (
    <View aria-hidden style={style}>
      {isStart && item.lastDay > item.firstDay && (
        <View style={[styles.stripe, { backgroundColor: tint.solid }]} />
      )}
      <ItemLabel item={item} hasEllipsis={lastDay > firstDay} style={styles.label} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    height: BAR_HEIGHT,
    flexDirection: 'row',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  start: { borderTopLeftRadius: radii.chip, borderBottomLeftRadius: radii.chip },
  end: { borderTopRightRadius: radii.chip, borderBottomRightRadius: radii.chip },
  stripe: { width: 3 },
  label: { flex: 1 },
});
