import { selectionAsync } from 'expo-haptics';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useCalendarActions } from '../../../hooks/useCalendarActions';
import { useFormats } from '../../../hooks/useFormats';
import { getItemKey } from '../../../lib/calendar/calendarItems';
import { getLocalDate, type EpochDay } from '../../../lib/calendar/epochDays';
import type { TimeGridLayout } from '../../../lib/calendar/timeGridLayout';
import type { WeekColumn } from '../../../lib/calendar/weekLayout';
import { formatCount } from '../../../lib/text/formatCount';
import { radii, usePalette } from '../../../theme';
import { arePropsDeepEqual } from '../arePropsDeepEqual';
import { EventBlock } from './EventBlock';
import { DAY_HEIGHT, getBlockFrame, MINUTE_HEIGHT } from './weekMetrics';

const SLOT_MINUTES = 30;
const EMPTY_LAYOUT: TimeGridLayout = { blocks: [], overflowBlocks: [] };

interface Props {
  column: WeekColumn;
  width: number;
  onPressDay: (day: EpochDay) => void;
}

export const WeekDayColumn = memo(function WeekDayColumn({
  column,
  width,
  onPressDay,
}: Props): ReactNode {
  const { day } = column;
  // A page mounts during a swipe, so its blocks are rendered at a lower priority.
  const { blocks, overflowBlocks } = useDeferredValue<TimeGridLayout>(column, EMPTY_LAYOUT);
  const palette = usePalette();
  const dateLabel = useFormats().formatLongDate(getLocalDate(day));
  const { openItem, openNewEvent } = useCalendarActions();

  function addEventAtSlot({ nativeEvent }: GestureResponderEvent): void {
    const slotIndex = Math.floor(nativeEvent.locationY / MINUTE_HEIGHT / SLOT_MINUTES);
    void selectionAsync();
    openNewEvent(day, slotIndex * SLOT_MINUTES);
  }

  return (
    <View style={{ width, height: DAY_HEIGHT }}>
      <Pressable
        role="button"
        aria-label={`Hours of ${dateLabel}`}
        onPress={() => onPressDay(day)}
        onLongPress={addEventAtSlot}
        style={[styles.slots, { borderColor: palette.border }]}
      />
      {blocks.map((block) => (
        <EventBlock
          key={getItemKey(block.item)}
          block={block}
          day={day}
          dateLabel={dateLabel}
          dayWidth={width}
          onPress={() => openItem(block.item)}
        />
      ))}
      {overflowBlocks.map((block) => (
        <Touchable
          key={block.startMinute}
          aria-label={formatCount(block.count, 'more event')}
          onPress={() => onPressDay(day)}
          style={[
            styles.overflow,
            getBlockFrame(block, width),
            { backgroundColor: palette.control },
          ]}
        >
          <Text variant="chipDetail" isCentred isInGrid>{`+\n${block.count}`}</Text>
        </Touchable>
      ))}
    </View>
  );
}, arePropsDeepEqual);

const styles = StyleSheet.create({
  slots: { flex: 1, borderLeftWidth: 1, opacity: 0.6 },
  overflow: { position: 'absolute', borderRadius: radii.chip, overflow: 'hidden' },
});
