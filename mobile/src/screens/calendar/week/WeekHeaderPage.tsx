import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Touchable } from '../../../components/Touchable';
import { useFormats } from '../../../hooks/useFormats';
import { useToday } from '../../../hooks/useToday';
import { describeDay } from '../../../lib/calendar/describeItems';
import { DAYS_PER_WEEK, getLocalDay, type EpochDay } from '../../../lib/calendar/epochDays';
import type { WeekLayout } from '../../../lib/calendar/weekLayout';
import { spacing } from '../../../theme';
import { DayNumber } from '../DayNumber';
import { WeekdayInitial } from '../WeekdayInitial';
import { AllDayRow } from './AllDayRow';
import { DAY_HEADER_HEIGHT } from './weekMetrics';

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
      <AllDayRow
        weekStart={weekStart}
        layout={layout}
        columnWidth={columnWidth}
        onPressDay={onPressDay}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  days: { height: DAY_HEADER_HEIGHT, flexDirection: 'row' },
  day: { gap: spacing.xs, paddingTop: spacing.xs },
});
