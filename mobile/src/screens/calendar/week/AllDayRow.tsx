import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { useCalendarActions } from '../../../hooks/useCalendarActions';
import { getItemKey } from '../../../lib/calendar/calendarItems';
import type { EpochDay } from '../../../lib/calendar/epochDays';
import {
  MAX_ALL_DAY_BAR_ROWS,
  type WeekColumn,
  type WeekLayout,
} from '../../../lib/calendar/weekLayout';
import { BAR_ROW_HEIGHT, CHIP_GAP, ItemBar } from '../ItemBar';
import { AllDayCell } from './AllDayCell';
import { getAllDayHeight } from './weekMetrics';

interface Props {
  weekStart: EpochDay;
  layout: WeekLayout;
  columnWidth: number;
  onPressDay: (day: EpochDay) => void;
}

/** The bars of one week. They are below the minimum target height, so each day's cell takes presses. */
export const AllDayRow = memo(function AllDayRow({
  weekStart,
  layout: { allDayBars, allDayRowCount, columns },
  columnWidth,
  onPressDay,
}: Props): ReactNode {
  const { openItem } = useCalendarActions();

  function openCell({ day, allDayItems: [item, ...otherItems] }: WeekColumn): void {
    if (item && otherItems.length === 0) openItem(item);
    else onPressDay(day);
  }

  return (
    <View style={[styles.row, { height: getAllDayHeight(allDayRowCount) }]}>
      {columns.map(
        (column, index) =>
          column.allDayItems.length > 0 && (
            <AllDayCell
              key={column.day}
              column={column}
              left={index * columnWidth}
              width={columnWidth}
              onPress={() => openCell(column)}
            />
          ),
      )}
      <View aria-hidden style={[styles.bars, { height: allDayRowCount * BAR_ROW_HEIGHT }]}>
        {allDayBars.map((bar) => (
          <ItemBar
            key={getItemKey(bar.item)}
            bar={bar}
            weekStart={weekStart}
            columnWidth={columnWidth}
          />
        ))}
        {columns.map(
          ({ day, hiddenAllDayCount }, index) =>
            hiddenAllDayCount > 0 && (
              <Text
                key={day}
                variant="chip"
                tone="secondary"
                isCentred
                isInGrid
                style={[styles.hiddenCount, { left: index * columnWidth, width: columnWidth }]}
              >{`+${hiddenAllDayCount}`}</Text>
            ),
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  bars: { marginTop: CHIP_GAP, pointerEvents: 'none' },
  hiddenCount: { position: 'absolute', top: MAX_ALL_DAY_BAR_ROWS * BAR_ROW_HEIGHT + CHIP_GAP },
});
