import { useWindow } from '../../hooks/useWindow';
import { maxFontScales } from '../../theme';

/** Returns the factor by which the system's text size scales a Text with `isInGrid`. */
export function useGridFontScale(): number {
  return Math.min(useWindow().fontScale, maxFontScales.grid);
}
