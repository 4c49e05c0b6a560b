import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Member } from '../../api/types';
import { unwrapResponse } from '../../api/unwrapResponse';
import { ActionRow } from '../../components/ActionRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { useConfirm } from '../../hooks/useConfirm';
import { useFamily } from '../../hooks/useFamily';
import { useRecords } from '../../hooks/useRecords';
import { useServerAction } from '../../hooks/useServerAction';
import { useToast } from '../../hooks/useToast';
import { describeRemovalEffects } from '../../lib/family/describeRemovalEffects';
import { listOpenTasks } from '../../lib/family/memberAgenda';
import { canBecomeOwner } from '../../lib/family/members';
import { useOwnershipTransfer } from './useOwnershipTransfer';

/** What the family's owner can do with another member. */
export function MemberActions({ member }: { member: Member }): ReactNode {
  const navigation = useNavigation();
  const { ownerId } = useFamily();
  const tasks = useRecords('tasks');
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const { transferOwnership, isTransferring } = useOwnershipTransfer();
  const { runAction, isPending: isRemoving } = useServerAction();

  function openTasks(): void {
    navigation.navigate('Tabs', { screen: 'Tasks' }, { pop: true });
  }

  async function removeMember(): Promise<void> {
    const openTaskCount = listOpenTasks(tasks, member.id).length;
    const isConfirmed = await requestConfirmation({
      title: `Remove ${member.displayName}?`,
      message: describeRemovalEffects(member, openTaskCount),
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await runAction(async ({ api }) => {
      const params = { path: { userId: member.id } };
      await unwrapResponse(api.DELETE('/family/members/{userId}', { params }));
      if (navigation.isFocused()) navigation.goBack();
      showToast({
        message: `${member.displayName} was removed`,
        action: openTaskCount > 0 ? { label: 'View tasks', onPress: openTasks } : undefined,
      });
    });
  }

  return (
    <>
      <SectionLabel title="Membership" />
      <RowGroup>
        {canBecomeOwner(member, ownerId) && (
          <ActionRow
            title="Make owner"
            icon="key-outline"
            isPending={isTransferring}
            onPress={() => transferOwnership(member)}
          />
        )}
        <ActionRow
          title="Remove from family"
          icon="person-remove-outline"
          tone="error"
          isPending={isRemoving}
          onPress={removeMember}
        />
      </RowGroup>
    </>
  );
}
