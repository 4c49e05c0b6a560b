import { minutesInDay, minutesInHour } from 'date-fns/constants';

import { sizes, spacing } from '../../../theme';
import { BAR_ROW_HEIGHT } from '../ItemBar';

export const HOUR_AXIS_WIDTH = sizes.hourAxis;
export const HOUR_HEIGHT = 52;
export const MINUTE_HEIGHT = HOUR_HEIGHT / minutesInHour;
export const DAY_HEIGHT = minutesInDay * MINUTE_HEIGHT;
export const DAY_HEADER_HEIGHT = 61;

export function getAllDayHeight(allDayRowCount: number): number {
  return Math.max(sizes.touchTarget, allDayRowCount * BAR_ROW_HEIGHT + spacing.xs);
}
