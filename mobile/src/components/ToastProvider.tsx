import {
  createContext,
  useCallback,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { ShowToastContext, type ToastOptions } from '../hooks/useToast';

interface ToastQueue {
  toasts: readonly ToastOptions[];
  dismissToast: (toast: ToastOptions) => void;
}

export const ToastQueueContext = createContext<ToastQueue | null>(null);

/** Holds the toasts. The ToastHost of the focused screen shows them. */
export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toasts, setToasts] = useState<readonly ToastOptions[]>([]);

  const showToast = useCallback((toast: ToastOptions) => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    setToasts((queued) => [...queued.filter(({ message }) => message !== toast.message), toast]);
  }, []);

  const dismissToast = useCallback((toast: ToastOptions) => {
    setToasts((queued) => queued.filter((other) => other !== toast));
  }, []);

  const queue = useMemo(() => ({ toasts, dismissToast }), [toasts, dismissToast]);

  return (
    <ShowToastContext value={showToast}>
      <ToastQueueContext value={queue}>{children}</ToastQueueContext>
    </ShowToastContext>
  );
}
