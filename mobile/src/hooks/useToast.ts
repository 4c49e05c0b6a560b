import { createContext } from 'react';

import { getErrorMessage } from '../api/getErrorMessage';
import type { Member } from '../api/types';
import type { Area } from '../theme';
import { useRequiredContext } from './useRequiredContext';

export interface ToastOptions {
  message: string;
  tone?: 'error';
  /** Shown as an avatar before the message. */
  member?: Member;
  action?: { label: string; onPress: () => void };
  /** The area whose accent colours `action`, if it is not the area of the stack's screen. */
  area?: Area;
}

type ShowToast = (options: ToastOptions) => void;

export const ShowToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ShowToastContext, 'ToastProvider');
}

export function buildErrorToast(error: unknown): ToastOptions {
  return { message: getErrorMessage(error), tone: 'error' };
}
