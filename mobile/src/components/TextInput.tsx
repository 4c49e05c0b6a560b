import type { ReactNode, Ref } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { inputStyles, maxFontScales, useAccent, usePalette } from '../theme';

export interface TextInputProps extends NativeTextInputProps {
  label: string;
  variant?: keyof typeof inputStyles;
  ref?: Ref<NativeTextInput>;
}

/** A themed input with no border. Forms use TextField or CardTextField. */
export function TextInput({
  label,
  variant = 'body',
  style,
  ...inputProps
}: TextInputProps): ReactNode {
  const palette = usePalette();
  const accent = useAccent();
  return (
    <NativeTextInput
      aria-label={label}
      autoComplete="off"
      cursorColor={accent}
      selectionHandleColor={accent}
      // This colours the caret on iOS, but would be an opaque highlight on Android.
      selectionColor={Platform.select({ ios: accent })}
      placeholderTextColor={palette.secondary}
      maxFontSizeMultiplier={maxFontScales.reflowing}
      {...inputProps}
      style={[inputStyles[variant], { color: palette.text }, style]}
    />
  );
}
