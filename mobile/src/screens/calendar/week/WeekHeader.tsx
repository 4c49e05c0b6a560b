import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Text } from '../../../components/Text';
import { usePalette } from '../../../theme';
import { BAR_ROW_HEIGHT } from '../ItemBar';
import { DAY_HEADER_HEIGHT } from './WeekHeaderPage';
import { HOUR_AXIS_WIDTH } from './weekMetrics';

const ALL_DAY_PADDING = 7;

/** The frame of the header pages (`children`). It grows to the all-day rows of the week in view. */
export function WeekHeader({
  allDayRowCount,
  children,
}: PropsWithChildren<{ allDayRowCount: number }>): ReactNode {
  const borderColor = usePalette().border;
  const height = DAY_HEADER_HEIGHT + Math.max(1, allDayRowCount) * BAR_ROW_HEIGHT + ALL_DAY_PADDING;
  const size = useAnimatedStyle(() => ({ height: withTiming(height, { duration: 180 }) }));

  return (
    <Animated.View style={[styles.header, { borderColor }, size]}>
      <View style={[styles.dayRow, { borderColor }]} />
      <Text aria-hidden variant="chipDetail" tone="secondary" isInGrid style={styles.label}>
        all day
      </Text>
      <View style={styles.pages}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1 },
  dayRow: { height: DAY_HEADER_HEIGHT, borderBottomWidth: 1 },
  label: { width: HOUR_AXIS_WIDTH - 4, marginTop: ALL_DAY_PADDING, textAlign: 'right' },
  pages: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: HOUR_AXIS_WIDTH,
    right: 0,
    overflow: 'hidden',
  },
});
