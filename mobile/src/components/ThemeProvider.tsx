import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { PaperProvider, type ProviderProps } from 'react-native-paper';

import { useAppearance } from '../hooks/useAppearance';
import { useServices } from '../hooks/useServices';
import { WindowContext } from '../hooks/useWindow';
import { DARK_PALETTE, LIGHT_PALETTE, PaletteContext } from '../theme';
import { createPaperTheme } from '../theme/libraryThemes';
import { Icon, type IconName } from './Icon';

const PAPER_SETTINGS: ProviderProps['settings'] = {
  icon: ({ name, color, size }) => <Icon name={name as IconName} colour={color} size={size} />,
};

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { setNativeAppearance } = useServices();
  const [appearance] = useAppearance();
  const systemScheme = useColorScheme();
  const windowSize = useWindowDimensions();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const paperTheme = useMemo(() => createPaperTheme(palette), [palette]);

  useEffect(() => {
    setNativeAppearance(appearance);
  }, [appearance, setNativeAppearance]);

  useEffect(() => {
    void setBackgroundColorAsync(palette.background);
  }, [palette]);

  return (
    <PaletteContext value={palette}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <WindowContext value={windowSize}>{children}</WindowContext>
      </PaperProvider>
    </PaletteContext>
  );
}
