import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import type { DeviceBirthday, ImportSource } from '../../lib/birthdays/importCandidates';
import { readCalendarBirthdays } from '../../lib/birthdays/readCalendarBirthdays';
import {
  readContactBirthdays,
  type ContactReadProgress,
} from '../../lib/birthdays/readContactBirthdays';

interface DeviceBirthdayRead {
  query: UseQueryResult<DeviceBirthday[]>;
  progress: ContactReadProgress | undefined;
}

/** Reads again on each return to the app, since the user may have granted access to more contacts. */
export function useDeviceBirthdays(source: ImportSource): DeviceBirthdayRead {
  const { contacts, deviceCalendar } = useServices();
  const today = useToday();
  const [progress, setProgress] = useState<ContactReadProgress>();

  const query = useQuery({
    queryKey: ['deviceBirthdays', source],
    queryFn: ({ signal }) =>
      source === 'contacts'
        ? readContactBirthdays(contacts, { now: today, signal, onProgress: setProgress })
        : readCalendarBirthdays(deviceCalendar, today),
    staleTime: Infinity,
    gcTime: 0,
  });
  useForegroundEffect(query.refetch);

  return { query, progress };
}
