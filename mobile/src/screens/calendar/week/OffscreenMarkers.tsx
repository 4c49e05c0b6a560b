import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormats } from '../../../hooks/useFormats';
import { getLocalDate } from '../../../lib/calendar/epochDays';
import { listBlocksInRange, type MinuteRange } from '../../../lib/calendar/timeGridLayout';
import type { WeekColumn } from '../../../lib/calendar/weekLayout';
import { formatCount } from '../../../lib/text/formatCount';
import { radii, sizes, spacing, usePalette } from '../../../theme';
import { HOUR_AXIS_WIDTH } from './weekMetrics';

const EDGES = {
  top: { noun: 'earlier event', icon: 'chevron-up', blockIndex: 0 },
  bottom: { noun: 'later event', icon: 'chevron-down', blockIndex: -1 },
} as const;

interface Props {
  edge: keyof typeof EDGES;
  /** The part of the day that lies beyond `edge`. */
  hiddenMinutes: MinuteRange;
  columns: WeekColumn[];
  columnWidth: number;
  onPress: (startMinute: number) => void;
}

/** Counts each day's events beyond one edge of the visible hours. A press scrolls to the farthest. */
export function OffscreenMarkers({
  edge,
  hiddenMinutes,
  columns,
  columnWidth,
  onPress,
}: Props): ReactNode {
  const { raised, border } = usePalette();
  const { formatLongDate } = useFormats();
  const { noun, icon, blockIndex } = EDGES[edge];

  return columns.map((column, index) => {
    const blocks = listBlocksInRange(column.groups, hiddenMinutes);
    const farthestBlock = blocks.at(blockIndex);
    if (!farthestBlock) return null;

    const position = { left: HOUR_AXIS_WIDTH + index * columnWidth, width: columnWidth };
    return (
      <Touchable
        key={column.day}
        aria-label={`${formatCount(blocks.length, noun)} on ${formatLongDate(getLocalDate(column.day))}`}
        onPress={() => onPress(farthestBlock.startMinute)}
        style={[styles.target, styles[edge], position]}
      >
        <View style={[styles.marker, { backgroundColor: raised, borderColor: border }]}>
          <Icon name={icon} size={10} tone="text" />
          <Text variant="chip" isInGrid>
            {blocks.length}
          </Text>
        </View>
      </Touchable>
    );
  });
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    height: sizes.touchTarget,
    alignItems: 'center',
    paddingVertical: spacing.xs,
  },
  top: { top: 0 },
  bottom: { bottom: 0, justifyContent: 'flex-end' },
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
