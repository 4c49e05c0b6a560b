import { minutesInDay } from 'date-fns/constants';

import type { EventItem } from './calendarItems';
import { getLocalDay, getMinuteOfDay } from './epochDays';
import type { EpochDay } from './epochDays';

/** Wall-clock minutes after midnight. `endMinute` is exclusive. */
export interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

/** The part of the day's width that a block covers. Blocks that start later are drawn above it. */
export type BlockPlacement = 'full' | 'indented' | 'left' | 'right';

export interface TimeBlock extends MinuteRange {
  item: EventItem;
  /** Undefined if the block is not drawn. */
  placement?: BlockPlacement;
  /** The number of blocks without a placement that directly follow this one. */
  hiddenCount: number;
}

/** One touch target. It holds several blocks if their own targets would overlap. */
export interface BlockGroup extends MinuteRange {
  blocks: TimeBlock[];
}

/** Blocks whose titles are at the same height. */
type TitleRow = [TimeBlock, ...TimeBlock[]];

const MIN_BLOCK_MINUTES = 30;

/** The height of a touch target, 44 points, in a grid of 52 points an hour. */
export const MIN_GROUP_MINUTES = 51;

/** The top part of a block, which holds its title and which no other block may cover. */
const TITLE_MINUTES = 45;
const TITLE_LINE_MINUTES = 20;

function compareRanges(first: MinuteRange, second: MinuteRange): number {
  return first.startMinute - second.startMinute || second.endMinute - first.endMinute;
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
  return { item, startMinute, endMinute, hiddenCount: 0 };
}

/** Returns a group that is centred on `block`, as far as the day allows. */
function createGroup(block: TimeBlock): BlockGroup {
  const duration = Math.max(block.endMinute - block.startMinute, MIN_GROUP_MINUTES);
  const centredStartMinute = (block.startMinute + block.endMinute - duration) / 2;
  const startMinute = Math.min(Math.max(centredStartMinute, 0), minutesInDay - duration);
  return { startMinute, endMinute: startMinute + duration, blocks: [block] };
}

function mergeOverlappingGroups(sortedGroups: BlockGroup[]): BlockGroup[] {
  const mergedGroups: BlockGroup[] = [];
  for (const group of sortedGroups) {
    const previous = mergedGroups.at(-1);
    if (previous && group.startMinute < previous.endMinute) {
      previous.blocks.push(...group.blocks);
      previous.endMinute = Math.max(previous.endMinute, group.endMinute);
    } else {
      mergedGroups.push(group);
    }
  }
  return mergedGroups;
}

function overlapsTitleRow([first, second]: TitleRow, { startMinute }: TimeBlock): boolean {
  return (
    startMinute < Math.min(first.startMinute + TITLE_MINUTES, first.endMinute) ||
    (second !== undefined && startMinute < second.startMinute + TITLE_LINE_MINUTES)
  );
}

function splitIntoTitleRows(sortedBlocks: TimeBlock[]): TitleRow[] {
  const rows: TitleRow[] = [];
  for (const block of sortedBlocks) {
    const row = rows.at(-1);
    if (row && overlapsTitleRow(row, block)) row.push(block);
    else rows.push([block]);
  }
  return rows;
}

/** Two blocks of a title row share the width. More would be unreadable, so only one is drawn. */
function assignPlacements(sortedBlocks: TimeBlock[]): void {
  let coveredEndMinute = 0;
  for (const row of splitIntoTitleRows(sortedBlocks)) {
    const [first, second] = row;
    if (second && row.length === 2) {
      first.placement = 'left';
      second.placement = 'right';
    } else {
      first.placement = first.startMinute < coveredEndMinute ? 'indented' : 'full';
      first.hiddenCount = row.length - 1;
    }
    coveredEndMinute = Math.max(coveredEndMinute, ...row.map((block) => block.endMinute));
  }
}

/** Positions the timed `items` of `day` by wall-clock time. Overlapping items share the width. */
export function layOutTimeGrid(items: readonly EventItem[], day: EpochDay): BlockGroup[] {
  const groups = mergeOverlappingGroups(
    items.map((item) => createGroup(createBlock(item, day))).sort(compareRanges),
  );
  for (const group of groups) assignPlacements(group.blocks.sort(compareRanges));
  return groups;
}

/** Returns the blocks of `groups` that lie wholly within `range`, by start. */
export function listBlocksInRange(groups: readonly BlockGroup[], range: MinuteRange): TimeBlock[] {
  return groups
    .flatMap((group) => group.blocks)
    .filter(
      (block) => block.startMinute >= range.startMinute && block.endMinute <= range.endMinute,
    );
}
