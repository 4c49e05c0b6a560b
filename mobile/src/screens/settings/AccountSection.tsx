import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ActionRow } from '../../components/ActionRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { useAccountDeletion } from '../../hooks/useAccountDeletion';
import { useConfirm, type ConfirmOptions } from '../../hooks/useConfirm';
import { useIsOwner } from '../../hooks/useIsOwner';
import { useServerAction } from '../../hooks/useServerAction';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { formatCount } from '../../lib/text/formatCount';
import { DataExportRow } from './DataExportRow';

function buildSignOutDialog(pendingCount: number): ConfirmOptions {
  if (pendingCount === 0) {
    return {
      title: 'Sign out?',
      message: 'Nothing is lost, but reminders stop on this phone until you sign in again.',
      confirmLabel: 'Sign out',
    };
  }
  return {
    title: `${formatCount(pendingCount, 'change')} not sent yet`,
    message:
      'Signing out now discards what hasn’t been sent. Connect to the internet first to keep it.',
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  };
}

export function AccountSection(): ReactNode {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const { pendingCount } = useSyncStatus();
  const requestConfirmation = useConfirm();
  const { runAction, isPending: isSigningOut } = useServerAction();
  const { deleteAccount, isDeleting } = useAccountDeletion();

  async function signOut(): Promise<void> {
    if (await requestConfirmation(buildSignOutDialog(pendingCount))) {
      await runAction((engine) => engine.signOut());
    }
  }

  async function explainOwnerDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'You own this family',
      message: 'Transfer ownership or delete the family first. Then you can delete your account.',
      confirmLabel: 'Manage family',
    });
    if (isConfirmed) navigation.navigate('FamilySettings');
  }

  return (
    <>
      <SectionLabel title="Account" />
      <RowGroup>
        <DataExportRow />
        <ActionRow
          title="Sign out"
          icon="log-out-outline"
          isPending={isSigningOut}
          onPress={signOut}
        />
        <ActionRow
          title="Delete my account"
          icon="trash-outline"
          tone="error"
          isPending={isDeleting}
          onPress={isOwner ? explainOwnerDeletion : deleteAccount}
        />
      </RowGroup>
    </>
  );
}
