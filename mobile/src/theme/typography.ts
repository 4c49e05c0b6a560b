import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const { regular, medium, semibold, bold } = fontFamilies;

export const textStyles = {
  display: { fontFamily: bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.6 },
  tabTitle: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  pageTitle: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  largeRow: { fontFamily: medium, fontSize: 21, lineHeight: 26 },
  heading: { fontFamily: bold, fontSize: 19, lineHeight: 24 },
  header: { fontFamily: semibold, fontSize: 17, lineHeight: 22 },
  row: { fontFamily: medium, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  sectionLabel: {
    fontFamily: semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  chip: { fontFamily: semibold, fontSize: 11, lineHeight: 13 },
  narrowChip: { fontFamily: semibold, fontSize: 10, lineHeight: 13 },
  chipDetail: { fontFamily: medium, fontSize: 10, lineHeight: 12 },
} as const;

export type TextVariant = keyof typeof textStyles;

/** A TextInput with a line height is misaligned on iOS, so these styles have none. */
export const inputStyles = {
  title: { fontFamily: semibold, fontSize: 19 },
  body: { fontFamily: regular, fontSize: 16 },
} as const;

export const maxFontScales = { reflowing: 1.5, grid: 1.1 } as const;

export function getInitialStyle(avatarSize: number): TextStyle {
  const fontSize = Math.round(avatarSize * 0.44);
  return { fontFamily: bold, fontSize, lineHeight: Math.round(fontSize * 1.25) };
}
