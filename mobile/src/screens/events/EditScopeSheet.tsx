import type { ReactNode } from 'react';

import { ActionSheet } from '../../components/ActionSheet';
import type { EditScope } from '../../lib/events/editScopes';

const SCOPE_OPTIONS = {
  single: { label: 'This event', subtitle: 'The other dates stay as they are', icon: 'today' },
  following: {
    label: 'This and following events',
    subtitle: 'Earlier dates stay as they are',
    icon: 'arrow-forward',
  },
  all: { label: 'All events', subtitle: 'Every date, past and future', icon: 'repeat' },
} as const;

export interface EditScopeSheetProps {
  action: 'save' | 'delete';
  scopes: readonly EditScope[];
  isOpen: boolean;
  onSelect: (scope: EditScope) => void;
  onClose: () => void;
}

export function EditScopeSheet({
  action,
  scopes,
  onSelect,
  ...sheetProps
}: EditScopeSheetProps): ReactNode {
  return (
    <ActionSheet
      {...sheetProps}
      title={action === 'save' ? 'Change which events?' : 'Delete which events?'}
      actions={scopes.map((scope) => ({
        ...SCOPE_OPTIONS[scope],
        isDestructive: action === 'delete',
        onPress: () => onSelect(scope),
      }))}
    />
  );
}
