import { useMemo } from 'react';

import { createFeedStore, type FeedStore } from '../services/feedStore';
import { useEngine } from '../store/EngineProvider';
import { useServices } from './useServices';

export function useFeedStore(): FeedStore {
  const services = useServices();
  const engine = useEngine();
  return useMemo(() => createFeedStore(services, engine), [services, engine]);
}
