import { normalizeText } from '../text/normalizeText';
import { getLengthError, MAX_LENGTHS } from '../text/textLimits';
import type { ItemHistoryIndex } from './itemHistory';
import { createLiteralItem, parseItemText } from './parseItemText';
import type { ParsedItem } from './parseItemText';
import { getQuantityError } from './quantity';

export interface ParsedLines {
  /** Empty if there is an error. */
  items: ParsedItem[];
  error?: string;
}

const MAX_LINE_COUNT = 200;

/** Bullets, check boxes and numbering that notes and recipes put before a line. */
const LIST_MARKER_PATTERN = /^(?:\s*(?:[-–*•◦▪·☐☑▢✓✔✅]\ufe0f?|\[[ x]?\]|\d+[.)](?=\s)))+/i;

const TRAILING_SEPARATOR_PATTERN = /[,;]\s*$/;

function splitLines(text: string): string[] {
  return text
    .split(/[\r\n\u2028\u2029]/)
    .map((line) =>
      line.replace(LIST_MARKER_PATTERN, '').replace(TRAILING_SEPARATOR_PATTERN, '').trim(),
    )
    .filter(Boolean);
}

function getItemError({ name, quantity }: ParsedItem): string | undefined {
  return getLengthError(name, MAX_LENGTHS.ListItem.name) ?? getQuantityError(quantity);
}

/** Returns `items` if each is within the limits, or else the message for the first that is not. */
export function validateItems(items: ParsedItem[]): ParsedLines {
  for (const [index, item] of items.entries()) {
    const error = getItemError(item);
    if (error)
      return { items: [], error: items.length > 1 ? `Item ${index + 1}: ${error}` : error };
  }
  return { items };
}

/** Returns one item per line of `text`. A line that is a name in `history` is never split. */
export function parseItemLines(text: string, history: ItemHistoryIndex): ParsedLines {
  const lines = splitLines(text);
  if (lines.length > MAX_LINE_COUNT) {
    const error = `Add at most ${MAX_LINE_COUNT} items at a time (now ${lines.length}).`;
    return { items: [], error };
  }
  return validateItems(
    lines.map((line) =>
      history.has(normalizeText(line)) ? createLiteralItem(line) : parseItemText(line),
    ),
  );
}
