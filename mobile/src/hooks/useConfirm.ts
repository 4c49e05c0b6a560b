import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that opens a dialog and resolves to whether the user confirmed. */
export function useConfirm(): RequestConfirmation {
  return useRequiredContext(ConfirmContext, 'ConfirmProvider');
}

export function buildDeleteDialog(noun: string, message: string): ConfirmOptions {
  return { title: `Delete this ${noun}?`, message, confirmLabel: 'Delete', isDestructive: true };
}
