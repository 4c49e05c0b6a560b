import { memo, useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useFormats } from '../../../hooks/useFormats';
import { useWindow } from '../../../hooks/useWindow';
import { listScrollableWeeks, SCROLLABLE_WEEK_COUNT } from '../../../lib/calendar/calendarPosition';
import { DAYS_PER_WEEK, getWeekRange, getWeekStart } from '../../../lib/calendar/epochDays';
import { layOutWeek } from '../../../lib/calendar/weekLayout';
import type { CalendarViewProps } from '../calendarViewProps';
import { useWeekLayouts } from '../useWeekLayouts';
import { EventGroupSheet, type EventGroupSelection } from './EventGroupSheet';
import { NowLine } from './NowLine';
import { WeekDayColumn } from './WeekDayColumn';
import { WeekHeader } from './WeekHeader';
import { WeekHeaderPage } from './WeekHeaderPage';
import { HOUR_AXIS_WIDTH } from './weekMetrics';
import { WeekTimeGrid } from './WeekTimeGrid';

export const WeekView = memo(function WeekView({
  content,
  initialDay,
  onVisibleDaysChange,
  onPressDay,
}: CalendarViewProps): ReactNode {
  const initialWeek = getWeekStart(initialDay, useFormats().weekStartsOn);
  const weeks = useMemo(() => listScrollableWeeks(initialWeek), [initialWeek]);
  const getWeekLayout = useWeekLayouts(content, layOutWeek);
  // Android pages by whole pixels, so a fractional width would add up to a visible offset.
  const pageWidth = PixelRatio.roundToNearestPixel(useWindow().width - HOUR_AXIS_WIDTH);
  const columnWidth = pageWidth / DAYS_PER_WEEK;

  const pagePosition = useSharedValue(SCROLLABLE_WEEK_COUNT);
  const [pageIndex, setPageIndex] = useState(SCROLLABLE_WEEK_COUNT);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    const position = contentOffset.x / pageWidth;
    if (Math.round(position) !== Math.round(pagePosition.get())) {
      scheduleOnRN(setPageIndex, Math.round(position));
    }
    pagePosition.set(position);
  });

  // The selection outlasts `isSheetOpen`, so that the sheet keeps its rows while it closes.
  const [selection, setSelection] = useState<EventGroupSelection>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectGroup = useCallback((nextSelection: EventGroupSelection) => {
    setSelection(nextSelection);
    setIsSheetOpen(true);
  }, []);

  const visibleWeek = weeks[pageIndex] ?? initialWeek;
  const { allDayRowCount, columns } = getWeekLayout(visibleWeek);
  useEffect(() => {
    onVisibleDaysChange(getWeekRange(visibleWeek));
  }, [onVisibleDaysChange, visibleWeek]);

  return (
    <>
      <WeekHeader allDayRowCount={allDayRowCount}>
        {weeks.map(
          (weekStart, index) =>
            Math.abs(index - pageIndex) <= 1 && (
              <WeekHeaderPage
                key={weekStart}
                weekStart={weekStart}
                layout={getWeekLayout(weekStart)}
                isInView={index === pageIndex}
                pageIndex={index}
                pagePosition={pagePosition}
                columnWidth={columnWidth}
                onPressDay={onPressDay}
              />
            ),
        )}
      </WeekHeader>
      <WeekTimeGrid columns={columns} columnWidth={columnWidth}>
        <Animated.FlatList
          testID="week-pages"
          style={{ width: pageWidth }}
          horizontal
          pagingEnabled
          data={weeks}
          keyExtractor={String}
          getItemLayout={(_, index) => ({ index, length: pageWidth, offset: index * pageWidth })}
          initialScrollIndex={SCROLLABLE_WEEK_COUNT}
          initialNumToRender={1}
          maxToRenderPerBatch={1}
          windowSize={3}
          onScroll={handleScroll}
          scrollsToTop={false}
          showsHorizontalScrollIndicator={false}
          renderItem={({ item: weekStart }) => (
            <View style={[styles.page, { width: pageWidth }]}>
              {getWeekLayout(weekStart).columns.map((column) => (
                <WeekDayColumn
                  key={column.day}
                  day={column.day}
                  groups={column.groups}
                  onSelectGroup={selectGroup}
                  width={columnWidth}
                  onPressDay={onPressDay}
                />
              ))}
              <NowLine weekStart={weekStart} columnWidth={columnWidth} />
            </View>
          )}
        />
      </WeekTimeGrid>
      {selection && (
        <EventGroupSheet
          {...selection}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  page: { flexDirection: 'row' },
});
