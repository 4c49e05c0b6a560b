import { selectionAsync } from 'expo-haptics';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { useCalendarActions } from '../../../hooks/useCalendarActions';
import { useFormats } from '../../../hooks/useFormats';
import { describeBlockGroup } from '../../../lib/calendar/describeItems';
import { getLocalDate, type EpochDay } from '../../../lib/calendar/epochDays';
import type { BlockGroup } from '../../../lib/calendar/timeGridLayout';
import { usePalette } from '../../../theme';
import { arePropsDeepEqual } from '../arePropsDeepEqual';
import { EventGroup } from './EventGroup';
import type { EventGroupSelection } from './EventGroupSheet';
import { DAY_HEIGHT, MINUTE_HEIGHT } from './weekMetrics';

const SLOT_MINUTES = 30;
const NO_GROUPS: BlockGroup[] = [];

/** A larger group opens the agenda, whose list is virtualised. */
const MAX_SHEET_EVENT_COUNT = 12;

interface Props {
  day: EpochDay;
  groups: BlockGroup[];
  width: number;
  onPressDay: (day: EpochDay) => void;
  onSelectGroup: (selection: EventGroupSelection) => void;
}

export const WeekDayColumn = memo(function WeekDayColumn({
  day,
  groups,
  width,
  onPressDay,
  onSelectGroup,
}: Props): ReactNode {
  // A page mounts during a swipe, so its blocks are rendered at a lower priority.
  const deferredGroups = useDeferredValue(groups, NO_GROUPS);
  const palette = usePalette();
  const formats = useFormats();
  const { openItem, openNewEvent } = useCalendarActions();

  function addEventAtSlot({ nativeEvent }: GestureResponderEvent): void {
    const slotIndex = Math.floor(nativeEvent.locationY / MINUTE_HEIGHT / SLOT_MINUTES);
    void selectionAsync();
    openNewEvent(day, slotIndex * SLOT_MINUTES);
  }

  function openGroup({ blocks }: BlockGroup): void {
    const items = blocks.map((block) => block.item);
    if (items.length > MAX_SHEET_EVENT_COUNT) onPressDay(day);
    else if (items.length > 1) onSelectGroup({ day, items });
    else if (items[0]) openItem(items[0]);
  }

  return (
    <View style={{ width, height: DAY_HEIGHT }}>
      <Pressable
        role="button"
        aria-label={`Hours of ${formats.formatLongDate(getLocalDate(day))}`}
        onPress={() => onPressDay(day)}
        onLongPress={addEventAtSlot}
        style={[styles.slots, { borderColor: palette.border }]}
      />
      {deferredGroups.map((group) => (
        <EventGroup
          key={group.startMinute}
          group={group}
          label={describeBlockGroup(group, day, formats)}
          dayWidth={width}
          onPress={() => openGroup(group)}
        />
      ))}
    </View>
  );
}, arePropsDeepEqual);

const styles = StyleSheet.create({
  slots: { flex: 1, borderLeftWidth: 1, opacity: 0.6 },
});
