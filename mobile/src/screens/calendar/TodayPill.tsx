import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing, usePalette } from '../../theme';

export function TodayPill({ onPress }: { onPress: () => void }): ReactNode {
  const { raised, border, shadow } = usePalette();
  return (
    <Touchable
      aria-label="Go to today"
      onPress={onPress}
      style={[styles.pill, { backgroundColor: raised, borderColor: border, boxShadow: shadow }]}
    >
      <Icon name="today-outline" size={17} tone="accent" />
      <Text weight="semibold" tone="accent" isInGrid>
        Today
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: sizes.touchTarget / 2,
  },
});
