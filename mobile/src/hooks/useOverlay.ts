import { createContext, useEffect } from 'react';

import { useRequiredContext } from './useRequiredContext';

/** Returns the function that unregisters the overlay. */
type RegisterOverlay = () => () => void;

export const OverlayContext = createContext<RegisterOverlay | null>(null);

/** Hides the screen behind a sheet or dialog from screen readers while `isOpen` is true. */
export function useOverlay(isOpen: boolean): void {
  const registerOverlay = useRequiredContext(OverlayContext, 'OverlayHost');
  useEffect(() => (isOpen ? registerOverlay() : undefined), [isOpen, registerOverlay]);
}
