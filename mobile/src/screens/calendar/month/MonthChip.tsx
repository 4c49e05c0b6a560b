import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/useFormats';
import type { EventItem } from '../../../lib/calendar/calendarItems';
import { getTimesOnDay } from '../../../lib/calendar/describeItems';
import type { EpochDay } from '../../../lib/calendar/epochDays';
import { wrapTitle } from '../../../lib/calendar/wrapTitle';
import { radii, textStyles } from '../../../theme';
import { ClippedTitle } from '../ClippedTitle';
import { ItemIcon } from '../ItemIcon';
import { useItemTint } from '../useItemTint';

const MAX_TITLE_LINE_COUNT = 2;
const PADDING = 3;

interface Props {
  item: EventItem;
  day: EpochDay;
  width: number;
}

export function MonthChip({ item, day, width }: Props): ReactNode {
  const tint = useItemTint(item);
  const { formatCompactTime } = useFormats();
  const { start, end } = getTimesOnDay(item, day);
  const lineWidth = (width - PADDING) / textStyles.chip.fontSize;
  const labelWithoutStart = end ? `–${formatCompactTime(end)}` : 'all day';

  return (
    <View testID="event-chip" style={[styles.chip, { backgroundColor: tint.background }]}>
      <ClippedTitle
        lines={wrapTitle(item.record.title, lineWidth, MAX_TITLE_LINE_COUNT)}
        colour={tint.text}
      />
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
    paddingLeft: PADDING,
    paddingRight: 1,
    paddingVertical: 2,
    borderRadius: radii.chip,
    overflow: 'hidden',
  },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 2, marginTop: 1 },
  time: { flexShrink: 0, letterSpacing: -0.2 },
});
