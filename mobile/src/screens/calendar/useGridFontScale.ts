import { useWindowDimensions } from 'react-native';

import { maxFontScales } from '../../theme';

/** Returns the factor by which the system's text size scales a Text with `isInGrid`. */
export function useGridFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, maxFontScales.grid);
}
