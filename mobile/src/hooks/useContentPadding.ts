import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';

/** Returns the padding of scrolling content. Without a tab bar, it also clears the home bar. */
export function useContentPadding(): ViewStyle {
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = spacing.xl + (hasTabBar ? 0 : bottom);
  return useMemo(() => ({ paddingHorizontal: spacing.lg, paddingBottom }), [paddingBottom]);
}
