import { minutesInDay, minutesInHour } from 'date-fns/constants';

import type { EventItem } from './calendarItems';
import { getLocalDay } from './epochDays';
import type { EpochDay } from './epochDays';

/** Wall-clock minutes after midnight. `endMinute` is exclusive. */
export interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

export interface BlockPosition extends MinuteRange {
  columnIndex: number;
  /** The number of columns into which the day is divided at this block. */
  columnCount: number;
  /** The number of columns that the block covers. Blocks that start later are drawn above it. */
  columnSpan: number;
}

export interface TimeBlock extends BlockPosition {
  item: EventItem;
}

/** Stands, in the last column, for `count` events that do not fit. */
export interface OverflowBlock extends BlockPosition {
  count: number;
}

export interface TimeGridLayout {
  blocks: TimeBlock[];
  overflowBlocks: OverflowBlock[];
}

const MAX_COLUMN_COUNT = 3;
const MIN_BLOCK_MINUTES = 30;

/** The top part of a block, which holds its title and which no other block may cover. */
const TITLE_MINUTES = 45;

export function getMinuteOfDay(date: Date): number {
  return date.getHours() * minutesInHour + date.getMinutes();
}

function createBlock(item: EventItem, day: EpochDay): TimeBlock {
  const end = new Date(item.end);
  const startMinute = Math.min(
    item.firstDay < day ? 0 : getMinuteOfDay(new Date(item.start)),
    minutesInDay - MIN_BLOCK_MINUTES,
  );
  const endMinute = Math.max(
    getLocalDay(end) > day ? minutesInDay : getMinuteOfDay(end),
    startMinute + MIN_BLOCK_MINUTES,
  );
  return { item, startMinute, endMinute, columnIndex: 0, columnCount: 1, columnSpan: 1 };
}

/** Splits `blocks`, sorted by start, wherever no block spans the boundary. */
function groupOverlappingBlocks(blocks: TimeBlock[]): (MinuteRange & { blocks: TimeBlock[] })[] {
  const groups: (MinuteRange & { blocks: TimeBlock[] })[] = [];
  for (const block of blocks) {
    const group = groups.at(-1);
    if (group && block.startMinute < group.endMinute) {
      group.blocks.push(block);
      group.endMinute = Math.max(group.endMinute, block.endMinute);
    } else {
      groups.push({ startMinute: block.startMinute, endMinute: block.endMinute, blocks: [block] });
    }
  }
  return groups;
}

/** Puts each of `blocks`, sorted by start, in the first column that is free. */
function assignColumns(blocks: TimeBlock[]): TimeBlock[] {
  const columnEndMinutes: number[] = [];
  return blocks
    .map((block) => {
      const freeIndex = columnEndMinutes.findIndex((endMinute) => endMinute <= block.startMinute);
      const columnIndex = freeIndex === -1 ? columnEndMinutes.length : freeIndex;
      columnEndMinutes[columnIndex] = block.endMinute;
      return { ...block, columnIndex };
    })
    .map((block) => ({ ...block, columnCount: columnEndMinutes.length }));
}

function isOverflowing({ columnIndex, columnCount }: TimeBlock): boolean {
  return columnCount > MAX_COLUMN_COUNT && columnIndex >= MAX_COLUMN_COUNT - 1;
}

/** Extends `block` to the right, up to the first of `neighbours` that is level with its title. */
function widenBlock(block: TimeBlock, neighbours: BlockPosition[]): TimeBlock {
  const columnCount = Math.min(block.columnCount, MAX_COLUMN_COUNT);
  const titleEndMinute = Math.min(block.endMinute, block.startMinute + TITLE_MINUTES);
  const occupiedColumns = neighbours
    .filter((other) => other.startMinute < titleEndMinute && other.endMinute > block.startMinute)
    .map((other) => other.columnIndex)
    .filter((columnIndex) => columnIndex > block.columnIndex);
  const columnSpan = Math.min(columnCount, ...occupiedColumns) - block.columnIndex;
  return { ...block, columnCount, columnSpan };
}

/** Positions the timed `items` of `day` by wall-clock time. Overlapping items share the width. */
export function layOutTimeGrid(items: readonly EventItem[], day: EpochDay): TimeGridLayout {
  const sortedBlocks = items
    .map((item) => createBlock(item, day))
    .sort(
      (first, second) =>
        first.startMinute - second.startMinute || second.endMinute - first.endMinute,
    );
  const blocks = groupOverlappingBlocks(sortedBlocks).flatMap((group) =>
    assignColumns(group.blocks),
  );
  const visibleBlocks = blocks.filter((block) => !isOverflowing(block));
  const overflowBlocks = groupOverlappingBlocks(blocks.filter(isOverflowing)).map((group) => ({
    startMinute: group.startMinute,
    endMinute: group.endMinute,
    columnIndex: MAX_COLUMN_COUNT - 1,
    columnCount: MAX_COLUMN_COUNT,
    columnSpan: 1,
    count: group.blocks.length,
  }));
  const neighbours = [...visibleBlocks, ...overflowBlocks];
  return { blocks: visibleBlocks.map((block) => widenBlock(block, neighbours)), overflowBlocks };
}

/** Counts the events of `layout` that lie wholly within `range`. */
export function countEventsInRange(layout: TimeGridLayout, range: MinuteRange): number {
  const isInRange = (block: MinuteRange): boolean =>
    block.startMinute >= range.startMinute && block.endMinute <= range.endMinute;
  return layout.overflowBlocks
    .filter(isInRange)
    .reduce((total, block) => total + block.count, layout.blocks.filter(isInRange).length);
}
