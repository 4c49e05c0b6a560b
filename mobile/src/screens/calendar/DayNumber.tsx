import { isWeekend } from 'date-fns/isWeekend';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { useFormats } from '../../hooks/useFormats';
import { getLocalDate, type EpochDay } from '../../lib/calendar/epochDays';
import { useAccent, type Tone } from '../../theme';

interface Props {
  day: EpochDay;
  isToday: boolean;
  diameter: number;
  variant: 'body' | 'header';
}

function getTone(date: Date, isToday: boolean): Tone {
  if (isToday) return 'onAccent';
  if (date.getDate() === 1) return 'accent';
  return isWeekend(date) ? 'secondary' : 'text';
}

/** The day of the month, in a filled circle if it is today. The 1st also names its month. */
export function DayNumber({ day, isToday, diameter, variant }: Props): ReactNode {
  const accent = useAccent();
  const { formatDayMonth } = useFormats();
  const date = getLocalDate(day);
  const hasMonthName = date.getDate() === 1 && !isToday;
  const shape = { minWidth: diameter, height: diameter, borderRadius: diameter / 2 };

  return (
    <View style={[styles.circle, shape, isToday && { backgroundColor: accent }]}>
      <Text
        variant={hasMonthName ? 'control' : variant}
        weight={hasMonthName ? 'bold' : 'semibold'}
        tone={getTone(date, isToday)}
        numberOfLines={1}
        isInGrid
      >
        {hasMonthName ? formatDayMonth(date) : date.getDate()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
