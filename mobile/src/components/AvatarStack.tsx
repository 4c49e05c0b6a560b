import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Member } from '../api/types';
import { sizes, usePalette } from '../theme';
import { Avatar } from './Avatar';
import { Text } from './Text';

interface Props {
  members: readonly Member[];
  size?: number;
  /** With more members, the last avatar is replaced by "+N". */
  maxCount?: number;
}

export function AvatarStack({ members, size = 22, maxCount = 4 }: Props): ReactNode {
  const palette = usePalette();
  const visibleMembers = members.length > maxCount ? members.slice(0, maxCount - 1) : members;
  const hiddenCount = members.length - visibleMembers.length;
  const countVariant = size < sizes.touchTarget ? 'caption' : 'heading';

  return (
    <View aria-hidden style={styles.stack}>
      {visibleMembers.map((member, index) => (
        <View
          key={member.id}
          style={[
            styles.ring,
            { backgroundColor: palette.card, borderRadius: size },
            index > 0 && styles.overlapping,
          ]}
        >
          <Avatar member={member} size={size} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text variant={countVariant} tone="secondary" isInGrid>{` +${hiddenCount}`}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', alignItems: 'center' },
  ring: { padding: 1.5 },
  overlapping: { marginLeft: -7 },
});
