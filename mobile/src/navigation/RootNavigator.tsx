import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo, type ReactNode } from 'react';

import { useSession } from '../hooks/useSession';
import { usePalette } from '../theme';
import { FONT_ASSETS } from '../theme/fontAssets';
import { createNavigationTheme } from '../theme/libraryThemes';
import { RootStack } from './RootStack';

/** Keeps the splash screen until the fonts and the cached data are ready. */
export function RootNavigator(): ReactNode {
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const session = useSession();

  if (session.status === 'loading' || !(areFontsLoaded || fontError)) return null;
  return (
    <NavigationContainer theme={theme} onReady={hideSplashScreen}>
      <RootStack />
    </NavigationContainer>
  );
}
