import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useFormats } from '../../../hooks/useFormats';
import { describeAllDayCell } from '../../../lib/calendar/describeItems';
import type { WeekColumn } from '../../../lib/calendar/weekLayout';
import { usePalette } from '../../../theme';

interface Props {
  column: WeekColumn;
  left: number;
  width: number;
  onPress: () => void;
}

/** The touch target beneath one day's bars. It has no content to dim, so a press shades it. */
export function AllDayCell({ column, left, width, onPress }: Props): ReactNode {
  const { control } = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={describeAllDayCell(column, useFormats())}
      onPress={onPress}
      style={({ pressed }) => [
        styles.cell,
        { left, width },
        pressed && { backgroundColor: control },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', top: 0, bottom: 0 },
});
