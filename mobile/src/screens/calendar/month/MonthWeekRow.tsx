import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalendarContent } from '../../../lib/calendar/calendarItems';
import type { EpochDay } from '../../../lib/calendar/epochDays';
import { layOutMonthWeek } from '../../../lib/calendar/monthLayout';
import { usePalette } from '../../../theme';
import { ItemBar } from '../ItemBar';
import { DAY_HEADER_HEIGHT, MonthDayCell } from './MonthDayCell';

interface Props {
  content: CalendarContent;
  weekStart: EpochDay;
  columnWidth: number;
  onPressDay: (day: EpochDay) => void;
}

export const MonthWeekRow = memo(function MonthWeekRow({
  content,
  weekStart,
  columnWidth,
  onPressDay,
}: Props): ReactNode {
  const palette = usePalette();
  const { cells, bars } = layOutMonthWeek(content, weekStart);

  return (
    <View style={[styles.row, { borderColor: palette.border }]}>
      <View style={styles.cells}>
        {cells.map((cell, index) => (
          <MonthDayCell key={index} cell={cell} width={columnWidth} onPress={onPressDay} />
        ))}
        <View style={styles.bars}>
          {bars.map((bar, index) => (
            <ItemBar key={index} bar={bar} weekStart={weekStart} columnWidth={columnWidth} />
          ))}
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'center', borderBottomWidth: 1 },
  cells: { flexDirection: 'row' },
  bars: { position: 'absolute', top: DAY_HEADER_HEIGHT, left: 0 },
});
