import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AvatarStack } from '../../components/AvatarStack';
import { PageHero } from '../../components/PageHero';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useFamily, useMembers } from '../../hooks/useFamily';
import { useIsOwner } from '../../hooks/useIsOwner';
import { formatCount } from '../../lib/text/formatCount';
import { spacing } from '../../theme';
import { MemberControls } from './MemberControls';
import { OwnerControls } from './OwnerControls';
import { useOwnerName } from './useOwnerName';

export function FamilySettingsScreen(): ReactNode {
  const family = useFamily();
  const members = useMembers();
  const isOwner = useIsOwner();
  const ownerName = useOwnerName();

  return (
    <Screen>
      <ScreenHeader title="Manage family" />
      <ScrollContent contentContainerStyle={styles.content}>
        <PageHero
          title={family.name}
          subtitle={`${formatCount(members.length, 'member')} · owned by ${isOwner ? 'you' : ownerName}`}
        >
          <AvatarStack members={members} size={52} maxCount={5} />
        </PageHero>
        {isOwner ? <OwnerControls /> : <MemberControls />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.md },
});
