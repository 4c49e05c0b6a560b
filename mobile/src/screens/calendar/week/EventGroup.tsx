import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../../components/Touchable';
import { getItemKey } from '../../../lib/calendar/calendarItems';
import type { BlockGroup } from '../../../lib/calendar/timeGridLayout';
import { radii, usePalette } from '../../../theme';
import { EventBlock } from './EventBlock';
import { MINUTE_HEIGHT } from './weekMetrics';

interface Props {
  group: BlockGroup;
  label: string;
  dayWidth: number;
  onPress: () => void;
}

/** One touch target with its blocks. Shading shows the hours of events that are not drawn. */
export function EventGroup({ group, label, dayWidth, onPress }: Props): ReactNode {
  const { startMinute, endMinute, blocks } = group;
  const palette = usePalette();
  const isCrowded = blocks.some((block) => block.hiddenCount > 0);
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
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { position: 'absolute', left: 0, right: 0 },
  shading: { position: 'absolute', left: 1, right: 0, borderRadius: radii.chip },
});
