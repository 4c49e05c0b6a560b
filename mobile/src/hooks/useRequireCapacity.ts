import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { LimitName } from '../lib/subscription/capacity';
import { useEngine } from '../store/EngineProvider';
import { hasCapacity } from './useCapacity';

type RequireCapacity = (limitName: LimitName, addedCount?: number) => Promise<boolean>;

/**
 * Returns a function that resolves to whether the family's plan has room for `addedCount` more
 * records. At the limit it opens Subscription, and resolves when that screen closes.
 */
export function useRequireCapacity(): RequireCapacity {
  const engine = useEngine();
  const navigation = useNavigation();

  return useCallback(
    async (limitName, addedCount = 1) => {
      if (hasCapacity(engine, limitName, addedCount)) return true;
      // After a double tap, only the first action continues.
      if (!navigation.isFocused()) return false;

      navigation.navigate('Subscription', { reachedLimit: limitName, requestedCount: addedCount });
      return new Promise((resolve) => {
        const unsubscribe = navigation.addListener('focus', () => {
          unsubscribe();
          resolve(hasCapacity(engine, limitName, addedCount));
        });
      });
    },
    [engine, navigation],
  );
}
