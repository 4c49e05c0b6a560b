import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useContentPadding } from '../hooks/useContentPadding';

// Keeps the error message and the button below the focused field above the keyboard.
const KEYBOARD_CLEARANCE = 110;

/** A screen's scrolling body, with the screen padding and keyboard avoidance. */
export function ScrollContent({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps): ReactNode {
  const contentPadding = useContentPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[contentPadding, contentContainerStyle]}
    />
  );
}
