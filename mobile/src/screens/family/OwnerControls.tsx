import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import type { Member } from '../../api/types';
import { ActionRow } from '../../components/ActionRow';
import { Avatar } from '../../components/Avatar';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { useConfirm } from '../../hooks/useConfirm';
import { useFamily, useMembers } from '../../hooks/useFamily';
import { canBecomeOwner } from '../../lib/family/members';
import { useOwnershipTransfer } from './useOwnershipTransfer';

export function OwnerControls(): ReactNode {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const { ownerId } = useFamily();
  const candidates = useMembers().filter((member) => canBecomeOwner(member, ownerId));
  const { transferOwnership, isTransferring } = useOwnershipTransfer();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectOwner(member: Member): void {
    setIsSheetOpen(false);
    void transferOwnership(member);
  }

  async function explainLeaving(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Transfer ownership first',
      message: 'A family needs an owner. Once someone else has taken over, you can leave.',
      confirmLabel: 'Choose new owner',
    });
    setIsSheetOpen(isConfirmed);
  }

  return (
    <>
      <RowGroup>
        <Row
          title="Rename family"
          icon="create-outline"
          accessory="chevron"
          onPress={() => navigation.navigate('FamilyNameEditor')}
        />
        {candidates.length > 0 ? (
          <ActionRow
            title="Transfer ownership"
            icon="key-outline"
            accessory="chevron"
            isPending={isTransferring}
            onPress={() => setIsSheetOpen(true)}
          />
        ) : (
          <Row
            title="Transfer ownership"
            subtitle="Invite another adult first"
            icon="key-outline"
            tone="secondary"
          />
        )}
      </RowGroup>
      <RowGroup>
        {candidates.length > 0 && (
          <Row title="Leave family" icon="exit-outline" tone="error" onPress={explainLeaving} />
        )}
        <Row
          title="Delete family"
          icon="trash-outline"
          tone="error"
          onPress={() => navigation.navigate('FamilyDeletion')}
        />
      </RowGroup>
      <Sheet
        title="New owner"
        closeLabel="Cancel"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <RowGroup>
          {candidates.map((member) => (
            <Row
              key={member.id}
              title={member.displayName}
              leading={<Avatar member={member} size={36} />}
              onPress={() => selectOwner(member)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
