import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/useFormats';
import type { EventItem } from '../../../lib/calendar/calendarItems';
import { getStartAndEndOnDay } from '../../../lib/calendar/describeItems';
import type { EpochDay } from '../../../lib/calendar/epochDays';
import { radii } from '../../../theme';
import { ItemIcon } from '../ItemIcon';
import { TitleLine } from '../TitleLine';
import { useItemTint } from '../useItemTint';
import { CHIP_PADDING, wrapChipTitle, type CellMetrics } from './monthMetrics';

const MIN_WIDTH_FOR_ALL_DAY = 48;

interface Props {
  item: EventItem;
  day: EpochDay;
  metrics: CellMetrics;
}

export function MonthChip({ item, day, metrics }: Props): ReactNode {
  const tint = useItemTint(item);
  const { formatCompactTime } = useFormats();
  const { start, end } = getStartAndEndOnDay(item, day);
  // A space keeps the height of the line.
  const allDayLabel =
    metrics.width / metrics.fontScale >= MIN_WIDTH_FOR_ALL_DAY ? 'all day' : '\u00A0';
  const labelWithoutStart = end ? `–${formatCompactTime(end)}` : allDayLabel;

  return (
    <View testID="event-chip" style={[styles.chip, { backgroundColor: tint.background }]}>
      {wrapChipTitle(item.record.title, metrics).map((line, index) => (
        <TitleLine key={index} text={line} colour={tint.text} />
      ))}
      <View style={styles.detail}>
        <ItemIcon item={item} colour={tint.text} />
        <Text
          variant="chipDetail"
          colour={tint.text}
          numberOfLines={1}
          isInGrid
          style={styles.time}
        >
          {start ? formatCompactTime(start) : labelWithoutStart}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    paddingLeft: CHIP_PADDING.left,
    paddingTop: CHIP_PADDING.top,
    paddingBottom: CHIP_PADDING.bottom,
    borderRadius: radii.chip,
  },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  time: { flexShrink: 1, letterSpacing: -0.2 },
});
