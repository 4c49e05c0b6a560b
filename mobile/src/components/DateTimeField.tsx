import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '../hooks/useFormats';
import { useServices } from '../hooks/useServices';
import { useToday } from '../hooks/useToday';
import { radii, sizes, spacing, usePalette } from '../theme';
import { Text } from './Text';

interface PickerProps {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  /** Receives `value` with only its date, or only its time, replaced. */
  onChange: (value: Date) => void;
}

/** A control that shows `children` and opens the platform's picker when pressed. */
export interface DateTimeInputProps extends PickerProps, PropsWithChildren {
  valueText: string;
}

export function DateTimeField({
  hasError,
  ...pickerProps
}: PickerProps & { hasError?: boolean }): ReactNode {
  const { DateTimeInput } = useServices();
  const palette = usePalette();
  const formats = useFormats();
  const today = useToday();
  const { mode, value } = pickerProps;
  const valueText =
    mode === 'date' ? formats.formatShortDate(value, today) : formats.formatTime(value);

  return (
    <DateTimeInput {...pickerProps} valueText={valueText}>
      <View style={styles.target}>
        <View style={[styles.pill, { backgroundColor: palette.control }]}>
          <Text tone={hasError ? 'error' : 'text'} isTabular>
            {valueText}
          </Text>
        </View>
      </View>
    </DateTimeInput>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: { paddingHorizontal: spacing.sm + 2, paddingVertical: 5, borderRadius: radii.badge },
});
