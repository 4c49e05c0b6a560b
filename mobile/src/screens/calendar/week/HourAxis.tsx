import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/useFormats';
import { useNow } from '../../../hooks/useNow';
import { getMinuteOfDay } from '../../../lib/calendar/epochDays';
import { radii, useAccent, usePalette } from '../../../theme';
import { HOUR_AXIS_WIDTH, HOUR_HEIGHT, MINUTE_HEIGHT } from './weekMetrics';

const LABEL_HEIGHT = 16;

// The labels use a fixed date, because a day with a clock change may lack an hour.
const HOUR_STARTS = Array.from({ length: 23 }, (_, index) => new Date(2001, 0, 1, index + 1));

/** The hour labels and lines behind the week pages, with the current time if `hasCurrentTime`. */
export const HourAxis = memo(function HourAxis({
  hasCurrentTime,
}: {
  hasCurrentTime: boolean;
}): ReactNode {
  const palette = usePalette();
  const accent = useAccent();
  const { formatCompactTime } = useFormats();
  const now = useNow();
  const nowTop = getMinuteOfDay(now) * MINUTE_HEIGHT;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {HOUR_STARTS.map((hourStart) => {
        const top = hourStart.getHours() * HOUR_HEIGHT;
        const isCovered = hasCurrentTime && Math.abs(top - nowTop) < LABEL_HEIGHT - 2;
        return (
          <View key={top} style={[styles.row, { top }]}>
            <Text variant="chipDetail" tone="secondary" isInGrid style={styles.label}>
              {isCovered ? '' : formatCompactTime(hourStart)}
            </Text>
            <View style={[styles.line, { backgroundColor: palette.border }]} />
          </View>
        );
      })}
      {hasCurrentTime && (
        <View style={[styles.row, { top: nowTop }]}>
          <View style={[styles.currentTime, { backgroundColor: accent }]}>
            <Text variant="chipDetail" weight="semibold" tone="onAccent" numberOfLines={1} isInGrid>
              {formatCompactTime(now)}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: LABEL_HEIGHT,
    marginTop: -LABEL_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  label: { width: HOUR_AXIS_WIDTH, paddingRight: 5, textAlign: 'right' },
  line: { flex: 1, height: 1 },
  currentTime: {
    width: HOUR_AXIS_WIDTH - 3,
    height: LABEL_HEIGHT,
    marginLeft: 3,
    borderRadius: radii.badge,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
