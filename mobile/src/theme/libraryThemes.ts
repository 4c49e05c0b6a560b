import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Palette } from './palettes';
import { fontFamilies } from './typography';

export function createPaperTheme(palette: Palette): MD3Theme {
  const baseTheme = palette.isDark ? MD3DarkTheme : MD3LightTheme;
  const { card } = palette;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: palette.calendar,
      onPrimary: palette.onAccent,
      background: palette.background,
      onBackground: palette.text,
      surface: card,
      onSurface: palette.text,
      surfaceVariant: palette.control,
      onSurfaceVariant: palette.secondary,
      surfaceDisabled: palette.control,
      onSurfaceDisabled: palette.outline,
      outline: palette.outline,
      outlineVariant: palette.border,
      error: palette.error,
      backdrop: palette.backdrop,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export function createNavigationTheme(palette: Palette): Theme {
  return {
    dark: palette.isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: palette.calendar,
      background: palette.background,
      card: palette.card,
      text: palette.text,
      border: palette.border,
      notification: palette.error,
    },
  };
}
