import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/useFormats';
import { useToday } from '../../../hooks/useToday';
import { getAgendaHeading } from '../../../lib/calendar/describeItems';
import { getLocalDay, type EpochDay } from '../../../lib/calendar/epochDays';
import { spacing, usePalette } from '../../../theme';

export function AgendaDayHeader({ day }: { day: EpochDay }): ReactNode {
  const { background } = usePalette();
  const today = getLocalDay(useToday());
  const { title, detail } = getAgendaHeading(day, today, useFormats());

  return (
    <View
      accessible
      role="heading"
      aria-label={`${title}, ${detail}`}
      style={[styles.header, { backgroundColor: background }]}
    >
      <Text variant="header" weight="bold" tone={day === today ? 'accent' : 'text'}>
        {title}
      </Text>
      <Text tone="secondary">{detail}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.sm,
  },
});
