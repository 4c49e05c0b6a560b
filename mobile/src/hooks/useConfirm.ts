import { createContext, useCallback, useContext } from 'react';

import { AreaContext, type Area } from '../theme';
import { useRequiredContext } from './useRequiredContext';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;
type OpenDialog = (options: ConfirmOptions, area: Area) => Promise<boolean>;

export const ConfirmContext = createContext<OpenDialog | null>(null);

/** Returns a function that opens a dialog and resolves to whether the user confirmed. */
export function useConfirm(): RequestConfirmation {
  const openDialog = useRequiredContext(ConfirmContext, 'ConfirmProvider');
  // The tabs share one ConfirmProvider, so the accent comes from the caller.
  const area = useContext(AreaContext);
  return useCallback((options) => openDialog(options, area), [openDialog, area]);
}

export function buildDeleteDialog(noun: string, message: string): ConfirmOptions {
  return { title: `Delete this ${noun}?`, message, confirmLabel: 'Delete', isDestructive: true };
}
