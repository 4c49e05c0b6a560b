import { setStringAsync } from 'expo-clipboard';

import { unwrapResponse } from '../../api/unwrapResponse';
import { hasCapacity } from '../../hooks/useCapacity';
import { useConfirm } from '../../hooks/useConfirm';
import { useFamily } from '../../hooks/useFamily';
import { useIsOwner } from '../../hooks/useIsOwner';
import { useRequireCapacity } from '../../hooks/useRequireCapacity';
import { useServerAction } from '../../hooks/useServerAction';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { buildInviteMessage, isInviteExpired } from '../../lib/family/invite';
import { useEngine } from '../../store/EngineProvider';

const MODAL_TRANSITION_MS = 600;

interface InviteActions {
  copyCode: () => Promise<void>;
  /** In a full family, opens Subscription first. */
  shareInvite: () => Promise<void>;
  /** Asks for confirmation if the current code still works. */
  regenerateCode: () => Promise<void>;
  isRegenerating: boolean;
}

export function useInviteActions(): InviteActions {
  const engine = useEngine();
  const family = useFamily();
  const isOwner = useIsOwner();
  const { sharing } = useServices();
  const requireCapacity = useRequireCapacity();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const { runAction, isPending } = useServerAction();

  async function copyCode(): Promise<void> {
    await setStringAsync(family.inviteCode);
    showToast({ message: 'Code copied' });
  }

  function requestNewCode(): Promise<boolean> {
    return runAction(({ api }) => unwrapResponse(api.POST('/family/invite-code')));
  }

  /** Resolves to whether someone can now join with the family's code. */
  async function prepareInvite(): Promise<boolean> {
    if (!hasCapacity(engine, 'members')) {
      if (!(await requireCapacity('members'))) return false;
      // iOS cannot present the share sheet while the Subscription modal is closing.
      await new Promise((resolve) => setTimeout(resolve, MODAL_TRANSITION_MS));
    }
    if (!isInviteExpired(family.inviteExpiresAt, new Date())) return true;
    return isOwner && requestNewCode();
  }

  async function shareInvite(): Promise<void> {
    if (!(await prepareInvite())) return;
    await sharing.shareText(buildInviteMessage(engine.getFamily() ?? family)).catch(() => {
      showToast({ message: 'Couldn’t open sharing. Copy the code instead.', tone: 'error' });
    });
  }

  async function regenerateCode(): Promise<void> {
    const isConfirmed =
      isInviteExpired(family.inviteExpiresAt, new Date()) ||
      (await requestConfirmation({
        title: 'Get a new code?',
        message: `${family.inviteCode} and any invite links you’ve sent will stop working.`,
        confirmLabel: 'Replace code',
      }));
    if (isConfirmed && (await requestNewCode())) showToast({ message: 'Your new code is ready' });
  }

  return { copyCode, shareInvite, regenerateCode, isRegenerating: isPending };
}
