import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useCalendarActions } from '../../../hooks/useCalendarActions';
import { useFormats } from '../../../hooks/useFormats';
import { useToday } from '../../../hooks/useToday';
import { getItemKey } from '../../../lib/calendar/calendarItems';
import { describeDay } from '../../../lib/calendar/describeItems';
import { DAYS_PER_WEEK, getLocalDay, type EpochDay } from '../../../lib/calendar/epochDays';
import { MAX_ALL_DAY_BAR_ROWS, type WeekLayout } from '../../../lib/calendar/weekLayout';
import { formatCount } from '../../../lib/text/formatCount';
import { spacing } from '../../../theme';
import { DayNumber } from '../DayNumber';
import { BAR_ROW_HEIGHT, ItemBar } from '../ItemBar';
import { WeekdayInitial } from '../WeekdayInitial';

export const DAY_HEADER_HEIGHT = 61;

interface Props {
  weekStart: EpochDay;
  layout: WeekLayout;
  isInView: boolean;
  pageIndex: number;
  /** The scroll position of the week pages, as a fractional page index. */
  pagePosition: SharedValue<number>;
  columnWidth: number;
  onPressDay: (day: EpochDay) => void;
}

/** The dates and the all-day row of one week. It slides with that week's page. */
export function WeekHeaderPage({
  weekStart,
  layout,
  isInView,
  pageIndex,
  pagePosition,
  columnWidth,
  onPressDay,
}: Props): ReactNode {
  const today = getLocalDay(useToday());
  const formats = useFormats();
  const { openItem } = useCalendarActions();
  const pageWidth = columnWidth * DAYS_PER_WEEK;
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageIndex - pagePosition.get()) * pageWidth }],
  }));

  return (
    <Animated.View
      accessibilityElementsHidden={!isInView}
      importantForAccessibility={isInView ? 'auto' : 'no-hide-descendants'}
      style={[StyleSheet.absoluteFill, position]}
    >
      <View style={styles.days}>
        {layout.columns.map(({ day }) => (
          <Touchable
            key={day}
            aria-label={describeDay(day, today, formats)}
            onPress={() => onPressDay(day)}
            style={styles.day}
          >
            <WeekdayInitial day={day} width={columnWidth} />
            <DayNumber day={day} isToday={day === today} diameter={34} variant="header" />
          </Touchable>
        ))}
      </View>
      <View style={styles.allDay}>
        {layout.allDayBars.map((bar) => (
          <ItemBar
            key={getItemKey(bar.item)}
            bar={bar}
            weekStart={weekStart}
            columnWidth={columnWidth}
            onPress={() => openItem(bar.item)}
          />
        ))}
        {layout.columns.map(
          ({ day, hiddenAllDayCount }, index) =>
            hiddenAllDayCount > 0 && (
              <Touchable
                key={day}
                aria-label={formatCount(hiddenAllDayCount, 'more all-day item')}
                onPress={() => onPressDay(day)}
                style={[styles.overflow, { left: index * columnWidth, width: columnWidth }]}
              >
                <Text variant="chip" tone="secondary" isInGrid>{`+${hiddenAllDayCount}`}</Text>
              </Touchable>
            ),
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  days: { height: DAY_HEADER_HEIGHT, flexDirection: 'row' },
  day: { gap: spacing.xs, paddingTop: spacing.xs },
  allDay: { flex: 1, marginTop: spacing.xs },
  overflow: {
    position: 'absolute',
    top: MAX_ALL_DAY_BAR_ROWS * BAR_ROW_HEIGHT,
    height: BAR_ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
