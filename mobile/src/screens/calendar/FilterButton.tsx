import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AvatarStack } from '../../components/AvatarStack';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useCalendarFilter } from '../../hooks/useCalendarFilter';
import { useMembers } from '../../hooks/useFamily';
import { sizes, spacing, useAccent, usePalette } from '../../theme';

const PILL_HEIGHT = 38;

interface Props {
  maxAvatarCount: number;
  onPress: () => void;
}

/** Shows the members who are switched on, and a dot while the filter hides anything. */
export function FilterButton({ maxAvatarCount, onPress }: Props): ReactNode {
  const palette = usePalette();
  const accent = useAccent();
  const { hiddenIds } = useCalendarFilter();
  const visibleMembers = useMembers().filter(({ id }) => !hiddenIds.has(id));
  const isActive = hiddenIds.size > 0;
  const colours = {
    backgroundColor: palette.card,
    borderColor: isActive ? accent : palette.border,
  };

  return (
    <Touchable
      aria-label={isActive ? `Filter, ${hiddenIds.size} hidden` : 'Filter'}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, colours]}>
        <AvatarStack members={visibleMembers} maxCount={maxAvatarCount} />
        <Icon name="options-outline" size={18} tone={isActive ? 'accent' : 'text'} />
      </View>
      {isActive && (
        <View style={[styles.dot, { backgroundColor: accent, borderColor: palette.background }]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { height: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minWidth: sizes.touchTarget,
    height: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingLeft: 5,
    paddingRight: 9,
    borderWidth: 1,
    borderRadius: PILL_HEIGHT / 2,
  },
  dot: {
    position: 'absolute',
    top: 1,
    right: -1,
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2,
  },
});
