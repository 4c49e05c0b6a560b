import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, usePalette } from '../theme';

/** A bar below a screen's content that clears the home bar and rises with the keyboard. */
export function BottomBar({ children }: PropsWithChildren): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { background, border } = usePalette();
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[
        styles.bar,
        { backgroundColor: background, borderColor: border, paddingBottom: bottom + spacing.md },
      ]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm + 2 },
});
