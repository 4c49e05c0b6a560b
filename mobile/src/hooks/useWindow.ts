import { createContext } from 'react';
import type { ScaledSize } from 'react-native';

import { useRequiredContext } from './useRequiredContext';

export const WindowContext = createContext<ScaledSize | null>(null);

/** Like `useWindowDimensions`, without a subscription for each of a calendar's hundreds of callers. */
export function useWindow(): ScaledSize {
  return useRequiredContext(WindowContext, 'ThemeProvider');
}
