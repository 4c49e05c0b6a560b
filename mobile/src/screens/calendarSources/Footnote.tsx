import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/Text';
import { spacing } from '../../theme';

/** An explanation below a card. */
export function Footnote({ children }: PropsWithChildren): ReactNode {
  return (
    <Text variant="secondary" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
