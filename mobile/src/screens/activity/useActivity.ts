import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Activity } from '../../api/types';
import { unwrapResponse } from '../../api/unwrapResponse';
import { useEngineValue } from '../../hooks/useEngineValue';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { sortNewestFirst } from '../../lib/activity/bursts';
import { useEngine } from '../../store/EngineProvider';

const STORAGE_KEY = 'recentActivity';
const STORED_ENTRY_COUNT = 200;

/** Returns the last 30 days, fetched again after each sync. The newest entries are kept offline. */
export function useActivity(): UseQueryResult<Activity[]> {
  const engine = useEngine();
  const syncCursor = useEngineValue(() => engine.getCursor());
  const isOnline = useIsOnline();

  const query = useQuery({
    queryKey: ['activity'],
    queryFn: async ({ signal }) => {
      const { entries } = await unwrapResponse(engine.api.GET('/activity', { signal }));
      await engine.familyValues.set(
        STORAGE_KEY,
        sortNewestFirst(entries).slice(0, STORED_ENTRY_COUNT),
      );
      return entries;
    },
    initialData: () => engine.familyValues.get<Activity[]>(STORAGE_KEY),
    enabled: false,
  });

  const { refetch } = query;
  useEffect(() => void refetch(), [refetch, syncCursor, isOnline]);
  return query;
}
