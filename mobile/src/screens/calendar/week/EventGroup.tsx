import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { getItemKey } from '../../../lib/calendar/calendarItems';
import type { BlockGroup } from '../../../lib/calendar/timeGridLayout';
import { radii, spacing, usePalette } from '../../../theme';
import { EventBlock } from './EventBlock';
import { MINUTE_HEIGHT } from './weekMetrics';

/** The distance from a block's top to its "+N" label, which lies below one line of title. */
const HIDDEN_COUNT_OFFSET = 16;

interface Props {
  group: BlockGroup;
  label: string;
  dayWidth: number;
  onPress: () => void;
}

/** One touch target with its blocks. Shading and "+N" stand for the events that have no room. */
export function EventGroup({ group, label, dayWidth, onPress }: Props): ReactNode {
  const { startMinute, endMinute, blocks } = group;
  const palette = usePalette();
  const labelledBlocks = blocks.filter((block) => block.hiddenCount > 0);
  const isCrowded = labelledBlocks.length > 0;
  const frame = {
    top: startMinute * MINUTE_HEIGHT,
    height: (endMinute - startMinute) * MINUTE_HEIGHT,
  };
  const shading = {
    top: Math.min(...blocks.map((block) => block.startMinute - startMinute)) * MINUTE_HEIGHT + 1,
    bottom: Math.min(...blocks.map((block) => endMinute - block.endMinute)) * MINUTE_HEIGHT,
    backgroundColor: palette.control,
  };

  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.group, frame]}>
      {isCrowded && <View style={[styles.shading, shading]} />}
      {blocks.map(
        (block) =>
          block.placement && (
            <EventBlock
              key={getItemKey(block.item)}
              block={block}
              placement={block.placement}
              groupStartMinute={startMinute}
              dayWidth={dayWidth}
              isCrowded={isCrowded}
            />
          ),
      )}
      {labelledBlocks.map((block) => (
        <View
          key={getItemKey(block.item)}
          style={[
            styles.hiddenCount,
            {
              top: (block.startMinute - startMinute) * MINUTE_HEIGHT + HIDDEN_COUNT_OFFSET,
              backgroundColor: palette.selectedSegment,
            },
          ]}
        >
          <Text variant="chip" isCentred isInGrid>{`+${block.hiddenCount}`}</Text>
        </View>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { position: 'absolute', left: 0, right: 0 },
  shading: { position: 'absolute', left: 1, right: 0, borderRadius: radii.chip },
  hiddenCount: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs - 1,
    borderRadius: radii.badge,
  },
});
