import Color from 'color';

import type { Palette } from './palettes';

const MIN_CONTRAST_RATIO = 4.6;
const CHIP_OPACITY = 0.22;
const BADGE_OPACITY = 0.13;
const TEXT_MIX_STEP = 0.08;

export interface Tint {
  background: string;
  text: string;
}

const tintCache = new Map<string, Tint>();

function getTint(colour: string, surface: string, opacity: number): Tint {
  const cacheKey = `${colour} ${surface} ${opacity}`;
  const cachedTint = tintCache.get(cacheKey);
  if (cachedTint) return cachedTint;

  const background = Color(surface).mix(Color(colour), opacity);
  const contrastColour = Color(Color(surface).isDark() ? 'white' : 'black');
  let text = Color(colour);
  while (text.contrast(background) < MIN_CONTRAST_RATIO) {
    text = text.mix(contrastColour, TEXT_MIX_STEP);
  }
  const tint = { background: background.hex(), text: text.hex() };
  tintCache.set(cacheKey, tint);
  return tint;
}

/** Returns the opaque colours of an event chip on the screen background. */
export function getChipTint(colour: string, palette: Palette): Tint {
  return getTint(colour, palette.background, CHIP_OPACITY);
}

/** Returns the opaque colours of a badge or banner that lies on the colour `surface`. */
export function getBadgeTint(colour: string, surface: string): Tint {
  return getTint(colour, surface, BADGE_OPACITY);
}
