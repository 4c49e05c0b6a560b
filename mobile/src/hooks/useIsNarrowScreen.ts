import { useWindow } from './useWindow';

// "September 2027" fits beside the buttons of the calendar header from this screen width on.
const MIN_REGULAR_WIDTH = 375;

/** Whether a line holds little text, because the phone is small or the text is large. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindow();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
