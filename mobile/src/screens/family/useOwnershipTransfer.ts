import type { Member } from '../../api/types';
import { unwrapResponse } from '../../api/unwrapResponse';
import { useConfirm } from '../../hooks/useConfirm';
import { useServerAction } from '../../hooks/useServerAction';
import { useToast } from '../../hooks/useToast';

interface OwnershipTransfer {
  /** Asks for confirmation first. */
  transferOwnership: (member: Member) => Promise<void>;
  isTransferring: boolean;
}

export function useOwnershipTransfer(): OwnershipTransfer {
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const { runAction, isPending } = useServerAction();

  async function transferOwnership(member: Member): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Make ${member.displayName} the owner?`,
      message:
        'They’ll manage members, invites and the subscription. You stay in the family, and only they can hand it back.',
      confirmLabel: 'Transfer',
    });
    if (!isConfirmed) return;
    const body = { userId: member.id };
    if (await runAction(({ api }) => unwrapResponse(api.PUT('/family/owner', { body })))) {
      showToast({ message: `${member.displayName} is now the owner`, member });
    }
  }

  return { transferOwnership, isTransferring: isPending };
}
