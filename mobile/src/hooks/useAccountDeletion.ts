import { useConfirm } from './useConfirm';
import { useServerAction } from './useServerAction';
import { useToast } from './useToast';

interface AccountDeletion {
  /** Asks for confirmation first. */
  deleteAccount: () => Promise<void>;
  isDeleting: boolean;
}

export function useAccountDeletion(): AccountDeletion {
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const { runAction, isPending } = useServerAction();

  async function deleteAccount(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message:
        'Your profile, personal events and unshared birthdays will be deleted for good. What you shared stays with your family.',
      confirmLabel: 'Delete account',
      isDestructive: true,
    });
    if (isConfirmed && (await runAction((engine) => engine.deleteAccount()))) {
      showToast({ message: 'Your account has been deleted' });
    }
  }

  return { deleteAccount, isDeleting: isPending };
}
