import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export const NowContext = createContext<Date | null>(null);

/** Returns the time of the latest clock tick. The caller re-renders every minute and on foreground. */
export function useNow(): Date {
  return useRequiredContext(NowContext, 'ClockProvider');
}
