import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCapacity } from '../../hooks/useCapacity';
import { useFamily } from '../../hooks/useFamily';
import { useIsOwner } from '../../hooks/useIsOwner';
import { useNow } from '../../hooks/useNow';
import { describeInviteExpiry, isInviteExpired } from '../../lib/family/invite';
import { formatCount } from '../../lib/text/formatCount';
import { opacities, sizes, spacing } from '../../theme';
import { InviteCode } from './InviteCode';
import { InviteNotice } from './InviteNotice';
import { useInviteActions } from './useInviteActions';
import { useOwnerName } from './useOwnerName';

export function InviteCard(): ReactNode {
  const { inviteCode, inviteExpiresAt } = useFamily();
  const now = useNow();
  const isOwner = useIsOwner();
  const ownerName = useOwnerName();
  const { isFull, freeLimit } = useCapacity('members');
  const { copyCode, shareInvite, regenerateCode, isRegenerating } = useInviteActions();

  if (isFull) {
    return (
      <InviteNotice
        icon="people"
        title="Make room for more"
        message={`The free plan covers ${formatCount(freeLimit, 'member')}. With Plus, there’s no limit.`}
      >
        <Button label="Invite" icon="sparkles" onPress={shareInvite} />
      </InviteNotice>
    );
  }

  if (isInviteExpired(inviteExpiresAt, now)) {
    return (
      <InviteNotice
        icon="person-add"
        title="Invite someone"
        message={`The last code has expired. ${isOwner ? 'A new one works for 7 days.' : `Ask ${ownerName} for a new one.`}`}
      >
        {isOwner && (
          <Button
            label="Get a new code"
            icon="refresh"
            isLoading={isRegenerating}
            onPress={regenerateCode}
          />
        )}
      </InviteNotice>
    );
  }

  return (
    <Card style={styles.card}>
      <Text variant="secondary" isCentred style={styles.caption}>
        Invite code · {describeInviteExpiry(inviteExpiresAt, now)}
      </Text>
      <InviteCode code={inviteCode} />
      <View style={styles.buttons}>
        <Button
          label="Copy"
          icon="copy-outline"
          variant="secondary"
          onPress={copyCode}
          style={styles.button}
        />
        <Button label="Invite" icon="share-outline" onPress={shareInvite} style={styles.button} />
      </View>
      {isOwner && (
        <Touchable
          aria-label="Get a new code"
          disabled={isRegenerating}
          onPress={regenerateCode}
          style={[styles.regenerateButton, isRegenerating && styles.disabled]}
        >
          <Icon name="refresh" size={19} />
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.row },
  caption: { paddingHorizontal: spacing.xl },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
  regenerateButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: opacities.disabled },
});
