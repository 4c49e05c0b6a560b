import { selectionAsync } from 'expo-haptics';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useCalendarActions } from '../../../hooks/useCalendarActions';
import { useFormats } from '../../../hooks/useFormats';
import { useToday } from '../../../hooks/useToday';
import { countBarRows } from '../../../lib/calendar/barLayout';
import { getItemKey, getItemTitle } from '../../../lib/calendar/calendarItems';
import { describeMonthCell } from '../../../lib/calendar/describeItems';
import { getLocalDay, type EpochDay } from '../../../lib/calendar/epochDays';
import type { MonthCell } from '../../../lib/calendar/monthLayout';
import { spacing } from '../../../theme';
import { arePropsDeepEqual } from '../arePropsDeepEqual';
import { DayNumber } from '../DayNumber';
import { BAR_ROW_HEIGHT, CHIP_GAP } from '../ItemBar';
import { ItemLabel } from '../ItemLabel';
import { MonthChip } from './MonthChip';
import {
  DAY_NUMBER_DIAMETER,
  MARKER_HEIGHT,
  shortenMarkerTitle,
  type CellMetrics,
} from './monthMetrics';

const ACCESSIBILITY_ACTIONS = [{ name: 'addEvent', label: 'Add event' }];

interface Props {
  cell: MonthCell;
  metrics: CellMetrics;
  onPress: (day: EpochDay) => void;
}

export const MonthDayCell = memo(function MonthDayCell({
  cell,
  metrics,
  onPress,
}: Props): ReactNode {
  const { day, bars, chips, markers, hiddenCount } = cell;
  const today = getLocalDay(useToday());
  const formats = useFormats();
  const { openNewEvent } = useCalendarActions();

  function addEvent(): void {
    void selectionAsync();
    openNewEvent(day);
  }

  return (
    <Touchable
      aria-label={describeMonthCell(cell, today, formats)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={addEvent}
      onPress={() => onPress(day)}
      onLongPress={addEvent}
      style={[styles.cell, { width: metrics.width }]}
    >
      <DayNumber day={day} isToday={day === today} diameter={DAY_NUMBER_DIAMETER} variant="body" />
      {bars.length > 0 && (
        <View style={{ height: countBarRows(bars) * BAR_ROW_HEIGHT - CHIP_GAP }} />
      )}
      {chips.map((item) => (
        <MonthChip key={getItemKey(item)} item={item} day={day} metrics={metrics} />
      ))}
      {markers.map((item) => (
        <ItemLabel
          key={getItemKey(item)}
          item={item}
          title={shortenMarkerTitle(getItemTitle(item), metrics)}
          style={styles.marker}
        />
      ))}
      {hiddenCount > 0 && (
        <Text variant="chip" tone="secondary" isCentred isInGrid>{`+${hiddenCount}`}</Text>
      )}
    </Touchable>
  );
}, arePropsDeepEqual);

const styles = StyleSheet.create({
  cell: {
    gap: CHIP_GAP,
    paddingHorizontal: CHIP_GAP / 2,
    paddingTop: spacing.xs,
  },
  marker: { height: MARKER_HEIGHT },
});
