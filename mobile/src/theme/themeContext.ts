import { createContext, useContext } from 'react';

import { LIGHT_PALETTE, type Area, type Palette } from './palettes';

export const PaletteContext = createContext<Palette>(LIGHT_PALETTE);

/** The area whose accent colour the primitives use. The navigator provides it for each screen. */
export const AreaContext = createContext<Area>('calendar');

export type Tone =
  'accent' | Area | 'text' | 'secondary' | 'onAccent' | 'error' | 'success' | 'warning';

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

export function useToneColour(tone: Tone): string {
  const area = useContext(AreaContext);
  return usePalette()[tone === 'accent' ? area : tone];
}

export function useAccent(): string {
  return useToneColour('accent');
}
