import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export const TimeZoneContext = createContext<string | null>(null);

/** Returns the IANA name of the device's time zone. */
export function useTimeZone(): string {
  return useRequiredContext(TimeZoneContext, 'ClockProvider');
}
