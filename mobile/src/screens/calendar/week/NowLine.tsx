import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../../hooks/useNow';
import {
  getLocalDay,
  getMinuteOfDay,
  getWeekRange,
  isDayInRange,
  type EpochDay,
} from '../../../lib/calendar/epochDays';
import { useAccent } from '../../../theme';
import { MINUTE_HEIGHT } from './weekMetrics';

const DOT_SIZE = 8;

interface Props {
  weekStart: EpochDay;
  columnWidth: number;
}

/** The current time on the page of the current week: faint across the week, solid across today. */
export function NowLine({ weekStart, columnWidth }: Props): ReactNode {
  const now = useNow();
  const fill = { backgroundColor: useAccent() };
  const today = getLocalDay(now);
  if (!isDayInRange(today, getWeekRange(weekStart))) return null;

  const left = (today - weekStart) * columnWidth;
  return (
    <View
      testID="now-line"
      style={[styles.container, { top: getMinuteOfDay(now) * MINUTE_HEIGHT }]}
    >
      <View style={[styles.weekLine, fill]} />
      <View style={[styles.todayLine, fill, { left, width: columnWidth }]} />
      <View style={[styles.dot, fill, { left: Math.max(0, left - DOT_SIZE / 2) }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: DOT_SIZE,
    marginTop: -DOT_SIZE / 2,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  weekLine: { height: 1, opacity: 0.35 },
  todayLine: { position: 'absolute', height: 2 },
  dot: { position: 'absolute', width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
