import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Member } from '../api/types';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { FORMER_MEMBER_COLOUR, spacing } from '../theme';
import { Avatar } from './Avatar';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const AVATAR_SIZE = 38;
// At 100, a rounding error wraps the last column on some screen widths.
const ROW_WIDTH_PERCENT = 99.9;

interface Props {
  member?: Member;
  label: string;
  role: 'checkbox' | 'radio';
  columnCount: number;
  isSelected: boolean;
  onPress: () => void;
}

/** One cell of a MemberPicker. */
export function MemberOption({
  member,
  label,
  role,
  columnCount,
  isSelected,
  onPress,
}: Props): ReactNode {
  const hasRoomForIcon = !useIsNarrowScreen() || columnCount <= 4;
  const ringColour = isSelected ? (member?.colour ?? FORMER_MEMBER_COLOUR) : 'transparent';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.option, { width: `${ROW_WIDTH_PERCENT / columnCount}%` }]}
    >
      <View style={[styles.ring, { borderColor: ringColour }]}>
        <Avatar member={member} size={AVATAR_SIZE} />
      </View>
      <View style={styles.caption}>
        {isSelected && hasRoomForIcon && <Icon name="checkmark-circle" size={13} tone="accent" />}
        <Text
          variant="caption"
          weight={isSelected ? 'semibold' : 'regular'}
          tone={isSelected ? 'text' : 'secondary'}
          numberOfLines={1}
          isInGrid
          style={styles.name}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: 2 },
  ring: { padding: 2, borderWidth: 2, borderRadius: AVATAR_SIZE },
  caption: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 3 },
  name: { flexShrink: 1 },
});
