import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Birthday } from '../../api/types';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useCurrentUser, useMembers } from '../../hooks/useFamily';
import { describeGiftAudience } from '../../lib/birthdays/giftPlan';
import { spacing } from '../../theme';

export function GiftAudienceNote({ birthday }: { birthday: Birthday }): ReactNode {
  const user = useCurrentUser();
  const members = useMembers();
  return (
    <View style={styles.note}>
      <Icon name={birthday.shared ? 'eye-outline' : 'lock-closed-outline'} size={16} />
      <Text variant="secondary" style={styles.text}>
        {describeGiftAudience(birthday, members, user.id)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
  },
  text: { flex: 1 },
});
