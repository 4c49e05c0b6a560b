import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export const TodayContext = createContext<Date | null>(null);

/** Returns the latest local midnight. Its identity changes only with the day or the zone offset. */
export function useToday(): Date {
  return useRequiredContext(TodayContext, 'ClockProvider');
}
