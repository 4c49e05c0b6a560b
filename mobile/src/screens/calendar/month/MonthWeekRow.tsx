import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getItemKey } from '../../../lib/calendar/calendarItems';
import type { MonthWeekLayout } from '../../../lib/calendar/monthLayout';
import type { WeekPosition } from '../../../lib/calendar/weekPositions';
import { spacing, usePalette } from '../../../theme';
import type { CalendarViewProps } from '../calendarViewProps';
import { ItemBar } from '../ItemBar';
import { MonthDayCell } from './MonthDayCell';
import { DAY_HEADER_HEIGHT, type CellMetrics } from './monthMetrics';

interface Props extends WeekPosition, Pick<CalendarViewProps, 'onPressDay'> {
  height: number;
  layout: MonthWeekLayout;
  metrics: CellMetrics;
}

export const MonthWeekRow = memo(function MonthWeekRow({
  weekStart,
  top,
  height,
  layout,
  metrics,
  onPressDay,
}: Props): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.row, { top, height, borderColor: palette.border }]}>
      {layout.cells.map((cell) => (
        <MonthDayCell key={cell.day} cell={cell} metrics={metrics} onPress={onPressDay} />
      ))}
      <View style={styles.bars}>
        {layout.bars.map((bar) => (
          <ItemBar
            key={getItemKey(bar.item)}
            bar={bar}
            weekStart={weekStart}
            columnWidth={metrics.width}
          />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    paddingLeft: spacing.xs,
    borderBottomWidth: 1,
  },
  bars: { position: 'absolute', top: DAY_HEADER_HEIGHT, left: spacing.xs },
});
