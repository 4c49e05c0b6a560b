import { minutesInDay, minutesInHour } from 'date-fns/constants';

import type { BlockPosition } from '../../../lib/calendar/timeGridLayout';

export const HOUR_AXIS_WIDTH = 42;
export const HOUR_HEIGHT = 52;
export const MINUTE_HEIGHT = HOUR_HEIGHT / minutesInHour;
export const DAY_HEIGHT = minutesInDay * MINUTE_HEIGHT;

const BLOCK_GAP = 1;

export interface BlockFrame {
  top: number;
  left: number;
  width: number;
  height: number;
}

/** Returns the position of `block` within a day that is `dayWidth` points wide. */
export function getBlockFrame(block: BlockPosition, dayWidth: number): BlockFrame {
  const slotWidth = (dayWidth - BLOCK_GAP) / block.columnCount;
  return {
    top: block.startMinute * MINUTE_HEIGHT + BLOCK_GAP,
    left: block.columnIndex * slotWidth + BLOCK_GAP,
    width: block.columnSpan * slotWidth - BLOCK_GAP,
    height: (block.endMinute - block.startMinute) * MINUTE_HEIGHT - BLOCK_GAP,
  };
}
