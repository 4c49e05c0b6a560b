import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, usePalette } from '../theme';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface Props extends Omit<TextInputProps, 'style'> {
  error?: string;
  icon?: IconName;
  isLabelHidden?: boolean;
}

/** A boxed input with its label above and its error below. */
export function TextField({ error, icon, isLabelHidden, ...inputProps }: Props): ReactNode {
  const palette = usePalette();
  const borderColor = error ? palette.error : palette.fieldBorder;
  return (
    <View style={styles.container}>
      {!isLabelHidden && (
        <Text aria-hidden variant="control" tone="secondary">
          {inputProps.label}
        </Text>
      )}
      <View style={[styles.box, { backgroundColor: palette.card, borderColor }]}>
        {icon && <Icon name={icon} />}
        <TextInput {...inputProps} style={styles.input} />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs + 2 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.row,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  input: { flex: 1, minWidth: 0, minHeight: sizes.row },
});
