import type { CalendarItem } from '../../lib/calendar/calendarItems';
import { FORMER_MEMBER_COLOUR, getChipTint, usePalette, type Tint } from '../../theme';

/** Returns the chip colours of `item`, and the `solid` colour that they derive from. */
export function useItemTint(item: CalendarItem): Tint & { solid: string } {
  const palette = usePalette();
  const solid =
    item.recordType === 'events' ? (item.colour ?? FORMER_MEMBER_COLOUR) : palette[item.recordType];
  return { solid, ...getChipTint(solid, palette) };
}
