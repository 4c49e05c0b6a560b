import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { radii, sizes, spacing, usePalette } from '../../theme';

export function InviteCode({ code }: { code: string }): ReactNode {
  const palette = usePalette();
  const characters = [...code];
  return (
    <View
      accessible
      role="img"
      aria-label={`Invite code ${characters.join(' ')}`}
      style={styles.code}
    >
      {characters.map((character, index) => (
        <View key={index} style={[styles.cell, { backgroundColor: palette.control }]}>
          <Text variant="largeRow" weight="bold" isInGrid>
            {character}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  code: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs + 2 },
  cell: {
    width: 42,
    flexShrink: 1,
    height: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
