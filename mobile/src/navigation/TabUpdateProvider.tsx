import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { EngineSubscriptionContext } from '../hooks/useEngineValue';
import { useEngine } from '../store/EngineProvider';

export const HIDDEN_TAB_DEBOUNCE_MS = 1_500;

/**
 * Passes the engine's changes to a tab: at once while it is focused, and otherwise after a pause.
 * Hidden tabs stay mounted, so they would otherwise render before every edit is painted.
 */
export function TabUpdateProvider({ children }: PropsWithChildren): ReactNode {
  const engine = useEngine();
  const navigation = useNavigation();
  const [listeners] = useState(() => new Set<() => void>());

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const notifyListeners = (): void => listeners.forEach((listener) => listener());
    const unsubscribeFromFocus = navigation.addListener('focus', notifyListeners);
    const unsubscribeFromEngine = engine.subscribe(() => {
      clearTimeout(timer);
      if (navigation.isFocused()) notifyListeners();
      else timer = setTimeout(notifyListeners, HIDDEN_TAB_DEBOUNCE_MS);
    });
    // The effects of the children run first, and may have changed a value.
    notifyListeners();
    return () => {
      clearTimeout(timer);
      unsubscribeFromFocus();
      unsubscribeFromEngine();
    };
  }, [engine, listeners, navigation]);

  const subscribe = useCallback(
    (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    [listeners],
  );

  return <EngineSubscriptionContext value={subscribe}>{children}</EngineSubscriptionContext>;
}
