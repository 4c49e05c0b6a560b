import type { ReactNode } from 'react';

import type { Member } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { PageHero } from '../../components/PageHero';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useCurrentUser, useFamily, useMember } from '../../hooks/useFamily';
import { useIsOwner } from '../../hooks/useIsOwner';
import type { ScreenProps } from '../../navigation/types';
import { MemberActions } from './MemberActions';
import { MemberWeek } from './MemberWeek';

function describeRole({ id, isChild }: Member, ownerId: string): string {
  if (isChild) return 'Child · doesn’t sign in';
  return id === ownerId ? 'Family owner' : 'Family member';
}

export function MemberDetailScreen({ navigation, route }: ScreenProps<'MemberDetail'>): ReactNode {
  const { memberId } = route.params;
  const member = useMember(memberId);
  const { ownerId } = useFamily();
  const isCurrentUser = useCurrentUser().id === memberId;
  const isOwner = useIsOwner();
  if (!member) return <MissingRecordScreen noun="member" />;

  function openEditor(): void {
    if (isCurrentUser) navigation.navigate('ProfileEditor');
    else navigation.navigate('ChildEditor', { memberId });
  }

  return (
    <Screen>
      <ScreenHeader
        actions={
          (isCurrentUser || member.isChild) && (
            <Button label="Edit" variant="text" isCompact onPress={openEditor} />
          )
        }
      />
      <ScrollContent>
        <PageHero title={member.displayName} subtitle={describeRole(member, ownerId)}>
          <Avatar member={member} size={84} />
        </PageHero>
        <MemberWeek memberId={memberId} />
        {isOwner && !isCurrentUser && <MemberActions member={member} />}
      </ScrollContent>
    </Screen>
  );
}
