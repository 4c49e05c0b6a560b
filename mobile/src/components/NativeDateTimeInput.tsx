import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { useServices } from '../hooks/useServices';
import { MAX_YEAR, MIN_YEAR } from '../lib/calendar/epochDays';
import { useAccent, usePalette } from '../theme';
import type { DateTimeInputProps } from './DateTimeField';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

/** Opens Android's picker dialog, or iOS's picker in a sheet. */
export function NativeDateTimeInput({
  label,
  mode,
  value,
  valueText,
  onChange,
  children,
}: DateTimeInputProps): ReactNode {
  const { getLocaleSettings } = useServices();
  const palette = usePalette();
  const accent = useAccent();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pickerProps = {
    mode,
    value,
    minimumDate: new Date(MIN_YEAR, 0, 1),
    maximumDate: new Date(MAX_YEAR, 11, 31, 23, 59),
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  };

  function openPicker(): void {
    if (Platform.OS === 'android') {
      Keyboard.dismiss();
      DateTimePickerAndroid.open({ ...pickerProps, is24Hour: getLocaleSettings().uses24HourClock });
    } else {
      setIsSheetOpen(true);
    }
  }

  return (
    <>
      <Touchable aria-label={`${label}, ${valueText}`} onPress={openPicker}>
        {children}
      </Touchable>
      <Sheet
        title={label}
        isOpen={isSheetOpen}
        isDragDisabled
        onClose={() => setIsSheetOpen(false)}
      >
        <DateTimePicker
          {...pickerProps}
          display={mode === 'date' ? 'inline' : 'spinner'}
          accentColor={accent}
          themeVariant={palette.isDark ? 'dark' : 'light'}
          style={styles.picker}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
