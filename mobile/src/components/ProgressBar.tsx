import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccent, usePalette } from '../theme';

interface Props {
  label: string;
  value: number;
  total: number;
}

export function ProgressBar({ label, value, total }: Props): ReactNode {
  const palette = usePalette();
  const accent = useAccent();
  const percent = total > 0 ? Math.round((100 * value) / total) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.control }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3, overflow: 'hidden' },
});
