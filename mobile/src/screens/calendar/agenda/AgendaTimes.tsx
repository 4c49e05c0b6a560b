import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/useFormats';
import type { EventItem } from '../../../lib/calendar/calendarItems';
import { getStartAndEndOnDay } from '../../../lib/calendar/describeItems';
import type { EpochDay } from '../../../lib/calendar/epochDays';
import { spacing } from '../../../theme';
import { useItemTint } from '../useItemTint';
import { STRIPE_WIDTH } from './useLeadingWidth';

/** An event's start and end on `day`, beside a stripe in its colour. */
export function AgendaTimes({ item, day }: { item: EventItem; day: EpochDay }): ReactNode {
  const { solid } = useItemTint(item);
  const { formatTime } = useFormats();
  const { start, end } = getStartAndEndOnDay(item, day);
  const labelWithoutStart = end ? 'Until' : 'All day';

  return (
    <>
      <View style={styles.times}>
        <Text variant="control" numberOfLines={1} isTabular isInGrid>
          {start ? formatTime(start) : labelWithoutStart}
        </Text>
        {end && (
          <Text variant="caption" weight="regular" tone="secondary" isTabular isInGrid>
            {formatTime(end)}
          </Text>
        )}
      </View>
      <View testID="event-stripe" style={[styles.stripe, { backgroundColor: solid }]} />
    </>
  );
}

const styles = StyleSheet.create({
  times: { flex: 1, alignItems: 'flex-end', gap: 2, marginRight: spacing.md },
  stripe: {
    alignSelf: 'stretch',
    width: STRIPE_WIDTH,
    marginVertical: 2,
    borderRadius: STRIPE_WIDTH / 2,
  },
});
