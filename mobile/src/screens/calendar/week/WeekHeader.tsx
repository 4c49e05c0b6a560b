import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Text } from '../../../components/Text';
import { spacing, usePalette } from '../../../theme';
import { DAY_HEADER_HEIGHT, getAllDayHeight, HOUR_AXIS_WIDTH } from './weekMetrics';

const BORDER_WIDTH = 1;

/** The frame of the header pages (`children`). It grows to the all-day rows of the week in view. */
export function WeekHeader({
  allDayRowCount,
  children,
}: PropsWithChildren<{ allDayRowCount: number }>): ReactNode {
  const borderColor = usePalette().border;
  const height = DAY_HEADER_HEIGHT + getAllDayHeight(allDayRowCount) + BORDER_WIDTH;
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
  header: { borderBottomWidth: BORDER_WIDTH },
  dayRow: { height: DAY_HEADER_HEIGHT, borderBottomWidth: BORDER_WIDTH },
  label: { width: HOUR_AXIS_WIDTH - 4, marginTop: spacing.lg, textAlign: 'right' },
  pages: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: HOUR_AXIS_WIDTH,
    right: 0,
    overflow: 'hidden',
  },
});
