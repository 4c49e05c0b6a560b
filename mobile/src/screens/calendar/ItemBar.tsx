import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../components/Touchable';
import type { Bar } from '../../lib/calendar/barLayout';
import { describeItem } from '../../lib/calendar/describeItems';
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
  /** Without it, touches reach the day beneath. */
  onPress?: () => void;
}

/** A bar across the columns of a week. An end is square where the item continues in another week. */
export function ItemBar({ bar, weekStart, columnWidth, onPress }: Props): ReactNode {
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
  const content = (
    <>
      {isStart && item.lastDay > item.firstDay && (
        <View style={[styles.stripe, { backgroundColor: tint.solid }]} />
      )}
      <ItemLabel item={item} style={styles.label} />
    </>
  );

  return onPress ? (
    <Touchable aria-label={describeItem(item)} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View aria-hidden style={[style, styles.inert]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', height: BAR_HEIGHT, flexDirection: 'row', overflow: 'hidden' },
  start: { borderTopLeftRadius: radii.chip, borderBottomLeftRadius: radii.chip },
  end: { borderTopRightRadius: radii.chip, borderBottomRightRadius: radii.chip },
  inert: { pointerEvents: 'none' },
  stripe: { width: 3 },
  label: { flex: 1 },
});
