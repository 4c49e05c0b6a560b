import { useState, type ReactNode } from 'react';

import { getErrorMessage } from '../../api/getErrorMessage';
import { ActionSheet } from '../../components/ActionSheet';
import { RoundButton } from '../../components/RoundButton';
import { useConfirm } from '../../hooks/useConfirm';
import { useToast } from '../../hooks/useToast';
import { useEngine } from '../../store/EngineProvider';

/** The account actions of a user who cannot reach Settings yet. */
export function AccountMenu(): ReactNode {
  const engine = useEngine();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);

  function showError(error: unknown): void {
    showToast({ message: getErrorMessage(error), tone: 'error' });
  }

  async function deleteAccount(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message: 'Your profile and your private records are deleted. This can’t be undone.',
      confirmLabel: 'Delete account',
      isDestructive: true,
    });
    if (isConfirmed) await engine.deleteAccount().catch(showError);
  }

  return (
    <>
      <RoundButton icon="person-outline" label="Account" onPress={() => setIsOpen(true)} />
      <ActionSheet
        title={engine.getUser()?.authId ?? 'Account'}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          { label: 'Sign out', icon: 'log-out', onPress: () => engine.signOut().catch(showError) },
          {
            label: 'Delete my account',
            icon: 'trash',
            isDestructive: true,
            onPress: deleteAccount,
          },
        ]}
      />
    </>
  );
}
