import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

export function CompleteCard(): ReactNode {
  return (
    <Card role="status" style={styles.card}>
      <IconTile icon="checkmark-done" size={56} />
      <Text variant="heading" isCentred style={styles.title}>
        That’s everything
      </Text>
      <Text tone="secondary" isCentred>
        Nothing left to buy on this list.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 2, marginTop: spacing.md, padding: spacing.xl },
  title: { marginTop: spacing.sm },
});
