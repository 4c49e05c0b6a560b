import { memo, useDeferredValue, useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useFormats } from '../../../hooks/useFormats';
import { useWindow } from '../../../hooks/useWindow';
import {
  DAYS_PER_WEEK,
  getWeekRange,
  getWeekStart,
  listDays,
} from '../../../lib/calendar/epochDays';
import { memoizeByDay } from '../../../lib/calendar/memoizeByDay';
import { layOutMonthWeek } from '../../../lib/calendar/monthLayout';
import { findWeekAtOffset, listWeeksBetween } from '../../../lib/calendar/weekPositions';
import { spacing, usePalette } from '../../../theme';
import type { CalendarViewProps } from '../calendarViewProps';
import { useGridFontScale } from '../useGridFontScale';
import { useWeekLayouts } from '../useWeekLayouts';
import { WeekdayInitial } from '../WeekdayInitial';
import { getWeekHeight } from './monthMetrics';
import { MonthWeekRow } from './MonthWeekRow';

/** The initial week lies in the middle of the content, with several years of weeks on each side. */
const INITIAL_OFFSET = { x: 0, y: 40_000 };

/** How far beyond the screen weeks are rendered. */
const DRAW_DISTANCE = 200;

/** The least part of the screen that the header and the tab bar cover. */
const MIN_BARS_HEIGHT = 180;

/** A week counts as visible once this much of it shows. */
const MIN_VISIBLE_HEIGHT = 52;

/**
 * Weeks differ in height, and a list component would estimate the earlier ones and then shift the
 * content as it measures them. So weeks are positioned from computed heights, around the top week.
 */
export const MonthView = memo(function MonthView({
  content,
  initialDay,
  onVisibleDaysChange,
  onPressDay,
}: CalendarViewProps): ReactNode {
  const palette = usePalette();
  const screen = useWindow();
  const fontScale = useGridFontScale();
  const initialWeek = getWeekStart(initialDay, useFormats().weekStartsOn);
  const scrollViewRef = useRef<ScrollView>(null);
  const [topWeek, setTopWeek] = useState({ weekStart: initialWeek, top: INITIAL_OFFSET.y });

  const width = (screen.width - 2 * spacing.xs) / DAYS_PER_WEEK;
  const metrics = useMemo(() => ({ width, fontScale }), [width, fontScale]);
  const getLayout = useWeekLayouts(content, layOutMonthWeek);
  const getHeight = useMemo(
    () => memoizeByDay((weekStart) => getWeekHeight(getLayout(weekStart), metrics)),
    [getLayout, metrics],
  );

  function updateViewport(offset: number, height: number): void {
    const first = findWeekAtOffset(topWeek, offset + MIN_VISIBLE_HEIGHT, getHeight);
    const last = findWeekAtOffset(first, offset + height - MIN_VISIBLE_HEIGHT, getHeight);
    setTopWeek(first);
    onVisibleDaysChange({
      firstDay: first.weekStart,
      lastDay: getWeekRange(last.weekStart).lastDay,
    });
  }

  // The first render leaves out the weeks beyond the screen.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);
  const drawnOffsets = {
    top: topWeek.top - drawDistance,
    // The view can be scrolled up to a week's height past `topWeek.top`.
    bottom: topWeek.top + screen.height - MIN_BARS_HEIGHT + 2 * drawDistance,
  };

  return (
    <>
      <View aria-hidden style={[styles.weekdays, { borderColor: palette.border }]}>
        {listDays(getWeekRange(initialWeek)).map((day) => (
          <WeekdayInitial key={day} day={day} width={width} />
        ))}
      </View>
      <ScrollView
        ref={scrollViewRef}
        testID="month-weeks"
        contentContainerStyle={styles.content}
        contentOffset={INITIAL_OFFSET}
        onContentSizeChange={() =>
          scrollViewRef.current?.scrollTo({ y: topWeek.top, animated: false })
        }
        onLayout={({ nativeEvent }) => updateViewport(topWeek.top, nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) =>
          updateViewport(nativeEvent.contentOffset.y, nativeEvent.layoutMeasurement.height)
        }
        scrollEventThrottle={16}
        scrollsToTop={false}
        showsVerticalScrollIndicator={false}
      >
        {listWeeksBetween(topWeek, drawnOffsets, getHeight).map(({ weekStart, top }) => (
          <MonthWeekRow
            key={weekStart}
            weekStart={weekStart}
            top={top}
            height={getHeight(weekStart)}
            layout={getLayout(weekStart)}
            metrics={metrics}
            onPressDay={onPressDay}
          />
        ))}
      </ScrollView>
    </>
  );
});

const styles = StyleSheet.create({
  weekdays: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: spacing.xs,
    paddingBottom: 6,
    borderBottomWidth: 1,
  },
  content: { height: 2 * INITIAL_OFFSET.y },
});
