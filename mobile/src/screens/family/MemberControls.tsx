import type { ReactNode } from 'react';

import { ActionRow } from '../../components/ActionRow';
import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/RowGroup';
import { useConfirm } from '../../hooks/useConfirm';
import { useFamily } from '../../hooks/useFamily';
import { useServerAction } from '../../hooks/useServerAction';
import { useToast } from '../../hooks/useToast';
import { useOwnerName } from './useOwnerName';

/** The family settings of a member who is not the owner. */
export function MemberControls(): ReactNode {
  const { name } = useFamily();
  const ownerName = useOwnerName();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const { runAction, isPending } = useServerAction();

  async function leaveFamily(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Leave “${name}”?`,
      message:
        'Your personal events and unshared birthdays go with you. What you shared stays, and your open tasks become unassigned.',
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (isConfirmed && (await runAction((engine) => engine.leaveFamily()))) {
      showToast({ message: `You’ve left “${name}”` });
    }
  }

  return (
    <>
      <Banner
        icon="key"
        message={`Only ${ownerName} can rename the family, remove members or delete it.`}
      />
      <RowGroup>
        <ActionRow
          title="Leave family"
          icon="exit-outline"
          tone="error"
          isPending={isPending}
          onPress={leaveFamily}
        />
      </RowGroup>
    </>
  );
}
