import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { spacing, usePalette } from '../theme';
import { TABS } from './tabs';
import type { TabParamList } from './types';

const BADGE_HEIGHT = 18;

interface Props {
  name: keyof TabParamList;
  routeKey: string;
  isSelected: boolean;
  overdueCount: number;
  onPress: (name: keyof TabParamList, routeKey: string) => void;
}

export const TabButton = memo(function TabButton({
  name,
  routeKey,
  isSelected,
  overdueCount,
  onPress,
}: Props): ReactNode {
  const palette = usePalette();
  const { area, icon } = TABS[name];
  const tone = isSelected ? area : 'secondary';

  return (
    <Touchable
      // iOS has no trait for a single tab.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={overdueCount > 0 ? `${name}, ${overdueCount} overdue` : name}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={() => onPress(name, routeKey)}
      style={styles.tab}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} size={24} tone={tone} />
      <Text variant="chip" weight="medium" tone={tone} numberOfLines={1} isInGrid>
        {name}
      </Text>
      {overdueCount > 0 && (
        <View style={[styles.badge, { backgroundColor: palette.error }]}>
          <Text variant="chip" tone="onAccent" isInGrid>
            {overdueCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: {
    position: 'absolute',
    top: 2,
    minWidth: BADGE_HEIGHT,
    height: BADGE_HEIGHT,
    paddingHorizontal: spacing.xs,
    borderRadius: BADGE_HEIGHT / 2,
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{ translateX: spacing.lg }],
  },
});
