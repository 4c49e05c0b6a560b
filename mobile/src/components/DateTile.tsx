import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { getBadgeTint, radii, useAccent, usePalette } from '../theme';

export function DateTile({ date }: { date: Date }): ReactNode {
  const palette = usePalette();
  // The plain accent has a contrast below 4.5 on the light control fill.
  const monthColour = getBadgeTint(useAccent(), palette.control).text;
  return (
    <View style={[styles.tile, { backgroundColor: palette.control }]}>
      <Text variant="chipDetail" weight="bold" colour={monthColour} isInGrid style={styles.month}>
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
