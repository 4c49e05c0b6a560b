import { selectionAsync } from 'expo-haptics';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useCalendarActions } from '../../../hooks/useCalendarActions';
import { getItemKey } from '../../../lib/calendar/calendarItems';
import type { EpochDay } from '../../../lib/calendar/epochDays';
import type { WeekColumn } from '../../../lib/calendar/weekLayout';
import { formatCount } from '../../../lib/text/formatCount';
import { radii, usePalette } from '../../../theme';
import { arePropsDeepEqual } from '../arePropsDeepEqual';
import { EventBlock } from './EventBlock';
import { DAY_HEIGHT, getBlockFrame, MINUTE_HEIGHT } from './weekMetrics';

const SLOT_MINUTES = 30;

interface Props {
  column: WeekColumn;
  width: number;
  onPressOverflow: (day: EpochDay) => void;
}

export const WeekDayColumn = memo(function WeekDayColumn({
  column: { day, blocks, overflowBlocks },
  width,
  onPressOverflow,
}: Props): ReactNode {
  const palette = usePalette();
  const { openItem, openNewEvent } = useCalendarActions();

  function addEventAtSlot({ nativeEvent }: GestureResponderEvent): void {
    const slotIndex = Math.floor(nativeEvent.locationY / MINUTE_HEIGHT / SLOT_MINUTES);
    void selectionAsync();
    openNewEvent(day, slotIndex * SLOT_MINUTES);
  }

  return (
    <View style={{ width, height: DAY_HEIGHT }}>
      <Pressable
        testID="time-slots"
        accessible={false}
        tabIndex={-1}
        onLongPress={addEventAtSlot}
        style={[styles.slots, { borderColor: palette.border }]}
      />
      {blocks.map((block) => (
        <EventBlock
          key={getItemKey(block.item)}
          block={block}
          day={day}
          dayWidth={width}
          onPress={() => openItem(block.item)}
        />
      ))}
      {overflowBlocks.map((block) => (
        <Touchable
          key={block.startMinute}
          aria-label={formatCount(block.count, 'more event')}
          onPress={() => onPressOverflow(day)}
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
