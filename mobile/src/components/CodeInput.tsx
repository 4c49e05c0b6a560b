import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CODE_LENGTH } from '../lib/account/parseCodes';
import { radii, spacing, useAccent, usePalette } from '../theme';
import { FieldError } from './FieldError';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface Props extends Omit<TextInputProps, 'style'> {
  value: string;
  error?: string;
}

/** Six boxes under one invisible input, so that paste and autofill work as in any field. */
export function CodeInput({ error, ...inputProps }: Props): ReactNode {
  const palette = usePalette();
  const accent = useAccent();
  const [isFocused, setIsFocused] = useState(false);
  const { value } = inputProps;

  function getBorderColour(index: number): string {
    if (error) return palette.error;
    return isFocused && index === Math.min(value.length, CODE_LENGTH - 1)
      ? accent
      : palette.fieldBorder;
  }

  return (
    <View style={styles.container}>
      <View style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.box,
              { backgroundColor: palette.card, borderColor: getBorderColour(index) },
            ]}
          >
            <Text variant="pageTitle" isInGrid>
              {value[index]}
            </Text>
          </View>
        ))}
        <TextInput
          {...inputProps}
          autoCorrect={false}
          // `caretHidden` would also disable the Paste menu.
          selectionHandleColor="transparent"
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1.5,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
  },
});
