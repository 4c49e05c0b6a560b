import { countBarRows } from '../../../lib/calendar/barLayout';
import type { MonthCell, MonthWeekLayout } from '../../../lib/calendar/monthLayout';
import { wrapTitle } from '../../../lib/calendar/wrapTitle';
import { spacing, textStyles } from '../../../theme';
import { BAR_ROW_HEIGHT, CHIP_GAP } from '../ItemBar';
import { ITEM_LABEL_INSET } from '../ItemLabel';

export const DAY_NUMBER_DIAMETER = 26;
export const DAY_HEADER_HEIGHT = spacing.xs + DAY_NUMBER_DIAMETER + CHIP_GAP;
export const CHIP_PADDING = { top: 2, bottom: 3, left: 3 };
/** The height of a birthday, a task or the "+N" label. */
export const MARKER_HEIGHT = 15;

const MIN_WEEK_HEIGHT = 104;
const MAX_TITLE_LINE_COUNT = 2;

export interface CellMetrics {
  width: number;
  fontScale: number;
}

export function wrapChipTitle(title: string, { width, fontScale }: CellMetrics): string[] {
  const lineWidth = (width - CHIP_GAP - CHIP_PADDING.left) / (textStyles.chip.fontSize * fontScale);
  return wrapTitle(title, lineWidth, MAX_TITLE_LINE_COUNT);
}

/** Returns the leading words of `title` that fit beside the icon of a birthday or a task. */
export function shortenMarkerTitle(title: string, { width, fontScale }: CellMetrics): string {
  const lineWidth = (width - CHIP_GAP - ITEM_LABEL_INSET) / (textStyles.chip.fontSize * fontScale);
  const [firstLine = title] = wrapTitle(title, lineWidth, MAX_TITLE_LINE_COUNT);
  return firstLine;
}

function getChipHeight(title: string, metrics: CellMetrics): number {
  const titleHeight = wrapChipTitle(title, metrics).length * textStyles.chip.lineHeight;
  const textHeight = (titleHeight + textStyles.chipDetail.lineHeight) * metrics.fontScale;
  return CHIP_PADDING.top + textHeight + CHIP_PADDING.bottom;
}

function getCellHeight(cell: MonthCell, metrics: CellMetrics): number {
  const barsHeight = countBarRows(cell.bars) * BAR_ROW_HEIGHT;
  const chipsHeight = cell.chips.reduce(
    (total, chip) => total + getChipHeight(chip.record.title, metrics) + CHIP_GAP,
    0,
  );
  const markerCount = cell.markers.length + (cell.hiddenCount > 0 ? 1 : 0);
  const markersHeight = markerCount * (MARKER_HEIGHT + CHIP_GAP);
  return DAY_HEADER_HEIGHT + barsHeight + chipsHeight + markersHeight + spacing.sm;
}

export function getWeekHeight({ cells }: MonthWeekLayout, metrics: CellMetrics): number {
  return Math.ceil(Math.max(MIN_WEEK_HEIGHT, ...cells.map((cell) => getCellHeight(cell, metrics))));
}
