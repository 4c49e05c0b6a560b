import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '../theme';

/** The root of a screen. It clears the status bar; the content clears the home bar. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const { background } = usePalette();
  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: background, paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
