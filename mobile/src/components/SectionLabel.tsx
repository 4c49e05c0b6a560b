import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';

interface Props {
  title: string;
  detail?: string | number;
}

/** The label above a card, with its own space above and below. */
export function SectionLabel({ title, detail }: Props): ReactNode {
  return (
    <View style={styles.container}>
      <Text role="heading" variant="sectionLabel" style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="sectionLabel" isTabular>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
});
