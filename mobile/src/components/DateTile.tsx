import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { radii, usePalette } from '../theme';

export function DateTile({ date }: { date: Date }): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.tile, { backgroundColor: palette.control }]}>
      <Text variant="chipDetail" weight="bold" tone="accent" isInGrid style={styles.month}>
        {format(date, 'MMM')}
      </Text>
      <Text variant="header" weight="bold" isInGrid isTabular style={styles.day}>
        {date.getDate()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  month: { textTransform: 'uppercase', letterSpacing: 0.3 },
  day: { marginVertical: -1 },
});
