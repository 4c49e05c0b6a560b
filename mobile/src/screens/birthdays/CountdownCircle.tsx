import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { getCountdown } from '../../lib/birthdays/upcomingBirthdays';
import { useAccent } from '../../theme';

const DIAMETER = 84;

export function CountdownCircle({ daysUntil }: { daysUntil: number }): ReactNode {
  const accent = useAccent();
  const { count, unit } = getCountdown(daysUntil);
  const unitLabel = count === 1 ? unit : `${unit}s`;
  const isToday = daysUntil === 0;

  return (
    <View style={[styles.circle, { backgroundColor: accent }]}>
      {isToday ? (
        <Icon name="balloon" size={32} tone="onAccent" />
      ) : (
        <Text variant="display" tone="onAccent" isInGrid isTabular style={styles.count}>
          {count}
        </Text>
      )}
      <Text variant="control" tone="onAccent" isInGrid>
        {isToday ? 'Today' : unitLabel}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { marginVertical: -3 },
});
