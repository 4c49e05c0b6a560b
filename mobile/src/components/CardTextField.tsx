import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface CardTextFieldProps extends Omit<TextInputProps, 'style'> {
  error?: string;
  icon?: IconName;
  /** Shown after the value, such as a currency. */
  unit?: string;
  /** Shows a long single-line value on several lines. */
  isWrapping?: boolean;
}

/** An input that is a row of a RowGroup. Its label is the default placeholder. */
export function CardTextField({
  error,
  icon,
  unit,
  isWrapping,
  ...inputProps
}: CardTextFieldProps): ReactNode {
  const wrappingProps: Partial<TextInputProps> = {
    multiline: true,
    scrollEnabled: false,
    submitBehavior: inputProps.submitBehavior ?? 'blurAndSubmit',
    onChangeText: (text) => inputProps.onChangeText?.(text.replace(/[\r\n]+/g, ' ')),
  };

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {icon && <Icon name={icon} />}
        <TextInput
          placeholder={inputProps.label}
          {...inputProps}
          {...(isWrapping && wrappingProps)}
          style={[
            styles.input,
            isWrapping && styles.wrappingInput,
            inputProps.multiline && styles.multilineInput,
          ]}
        />
        {unit && <Text tone="secondary">{unit}</Text>}
      </View>
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.row },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  input: { flex: 1, minWidth: 0, minHeight: sizes.row, paddingHorizontal: 0 },
  wrappingInput: { paddingTop: spacing.row, paddingBottom: spacing.row },
  multilineInput: {
    minHeight: 2 * sizes.row,
    paddingVertical: spacing.row,
    textAlignVertical: 'top',
  },
  error: { paddingBottom: spacing.md },
});
