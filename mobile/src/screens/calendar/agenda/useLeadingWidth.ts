import { useFormats } from '../../../hooks/useFormats';
import { spacing } from '../../../theme';
import { useGridFontScale } from '../useGridFontScale';

const LONGEST_TIME_SAMPLE = new Date(2001, 0, 1, 22);
const TIME_CHARACTER_WIDTH = 7;
const TIME_MARGIN = 10;
export const STRIPE_WIDTH = 4;

/** Returns the width of the column before a row's title, which fits a time in the device's format. */
export function useLeadingWidth(): number {
  const fontScale = useGridFontScale();
  const characterCount = useFormats().formatTime(LONGEST_TIME_SAMPLE).length;
  const timeWidth = (characterCount * TIME_CHARACTER_WIDTH + TIME_MARGIN) * fontScale;
  return spacing.sm + timeWidth + spacing.md + STRIPE_WIDTH;
}
