import { FlashList, type ViewToken } from '@shopify/flash-list';
import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormats } from '../../../hooks/useFormats';
import { listScrollableWeeks, SCROLLABLE_WEEK_COUNT } from '../../../lib/calendar/calendarPosition';
import {
  DAYS_PER_WEEK,
  getWeekRange,
  getWeekStart,
  listDays,
  type EpochDay,
} from '../../../lib/calendar/epochDays';
import { spacing, usePalette } from '../../../theme';
import type { CalendarViewProps } from '../calendarViewProps';
import { WeekdayInitial } from '../WeekdayInitial';
import { MonthWeekRow } from './MonthWeekRow';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 40, minimumViewTime: 0 };

export const MonthView = memo(function MonthView({
  content,
  initialDay,
  onVisibleDaysChange,
  onPressDay,
}: CalendarViewProps): ReactNode {
  const palette = usePalette();
  const initialWeek = getWeekStart(initialDay, useFormats().weekStartsOn);
  const weeks = useMemo(() => listScrollableWeeks(initialWeek), [initialWeek]);
  const columnWidth = (useWindowDimensions().width - 2 * spacing.xs) / DAYS_PER_WEEK;

  function reportVisibleDays({ viewableItems }: { viewableItems: ViewToken<EpochDay>[] }): void {
    const firstWeek = viewableItems.at(0);
    const lastWeek = viewableItems.at(-1);
    if (firstWeek && lastWeek) {
      onVisibleDaysChange({ ...getWeekRange(lastWeek.item), firstDay: firstWeek.item });
    }
  }

  return (
    <>
      <View aria-hidden style={[styles.weekdays, { borderColor: palette.border }]}>
        {listDays(getWeekRange(initialWeek)).map((day) => (
          <WeekdayInitial key={day} day={day} width={columnWidth} />
        ))}
      </View>
      <FlashList
        testID="month-weeks"
        data={weeks}
        initialScrollIndex={SCROLLABLE_WEEK_COUNT}
        keyExtractor={String}
        renderItem={({ item }) => (
          <MonthWeekRow
            content={content}
            weekStart={item}
            columnWidth={columnWidth}
            onPressDay={onPressDay}
          />
        )}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={reportVisibleDays}
        scrollsToTop={false}
        showsVerticalScrollIndicator={false}
      />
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
});
