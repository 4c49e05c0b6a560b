import { useState, type ReactNode } from 'react';

import { ActionSheet } from '../../components/ActionSheet';
import { RoundButton } from '../../components/RoundButton';
import { useAccountDeletion } from '../../hooks/useAccountDeletion';
import { buildErrorToast, useToast } from '../../hooks/useToast';
import { useEngine } from '../../store/EngineProvider';

/** The account actions of a user who cannot reach Settings yet. */
export function AccountMenu(): ReactNode {
  const engine = useEngine();
  const { deleteAccount } = useAccountDeletion();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);

  function showError(error: unknown): void {
    showToast(buildErrorToast(error));
  }

  return (
    <>
      <RoundButton icon="person-outline" label="Account" onPress={() => setIsOpen(true)} />
      <ActionSheet
        title="Your account"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            label: 'Sign out',
            subtitle: engine.getUser()?.authId,
            icon: 'log-out',
            onPress: () => engine.signOut().catch(showError),
          },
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
