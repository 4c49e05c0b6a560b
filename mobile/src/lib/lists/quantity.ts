import type { ListItem } from '../../api/types';
import { parseDecimal } from '../text/parseDecimal';

const MAX_QUANTITY = 9999;

const DECIMAL_PLACE_COUNT = 3;

const FRACTION_BY_SYMBOL: Record<string, string> = {
  '¼': '1/4',
  '⅓': '1/3',
  '½': '1/2',
  '⅔': '2/3',
  '¾': '3/4',
};
const FRACTION_SYMBOL = `[${Object.keys(FRACTION_BY_SYMBOL).join('')}]`;
const FRACTION_PATTERN = /^(?:(\d+) +)?(\d+)\/(\d+)$/;

/** Regular expression source that matches "1 1/2", "1½", "1,5", ".5" and "2". */
export const QUANTITY_SOURCE = String.raw`(?:\d+ )?\d+/\d+|(?:\d+ ?)?${FRACTION_SYMBOL}|\d*[.,]\d+|\d+`;

function parseFraction(text: string): number | null {
  const match = FRACTION_PATTERN.exec(
    text.replace(new RegExp(FRACTION_SYMBOL), (symbol) => ` ${FRACTION_BY_SYMBOL[symbol]}`).trim(),
  );
  if (!match) return null;
  const fraction = Number(match[2]) / Number(match[3]);
  // An improper fraction is part of a name, as in "50/50".
  return fraction < 1 ? Number(match[1] ?? 0) + fraction : null;
}

/** The mark separates thousands in "1,250 g" and "1,000", and decimals in "1,250 kg". */
function hasThousandsSeparator(text: string, unit: string | null): boolean {
  if (!/^[1-9]\d{0,2}[.,]\d{3}$/.test(text) || unit === 'kg' || unit === 'l') return false;
  return unit === 'g' || unit === 'ml' || text.endsWith('000');
}

/** Returns the value of a decimal or a proper fraction, or null if `text` is neither. */
export function parseQuantity(text: string, unit: string | null): number | null {
  if (hasThousandsSeparator(text.trim(), unit)) return Number(text.replace(/[.,]/, ''));
  const value = parseFraction(text) ?? parseDecimal(text);
  return value === null ? null : Number(value.toFixed(DECIMAL_PLACE_COUNT));
}

/** Returns the message for a `quantity` that is out of range, or undefined. */
export function getQuantityError(quantity: number | null): string | undefined {
  if (quantity === null) return undefined;
  if (quantity <= 0) return 'The quantity must be more than 0.';
  return quantity > MAX_QUANTITY ? `The quantity can be at most ${MAX_QUANTITY}.` : undefined;
}

/** Returns "1.5 kg", "6", or an empty string for an item with no quantity and no unit. */
export function formatAmount({ quantity, unit }: Pick<ListItem, 'quantity' | 'unit'>): string {
  // A lower-case "l" is easily read as the digit 1.
  return [quantity, unit === 'l' ? 'L' : unit].filter(Boolean).join(' ');
}

/** Returns the name of `item`, followed by `separator` and the amount if it has one. */
export function formatItem(
  item: Pick<ListItem, 'name' | 'quantity' | 'unit'>,
  separator: string,
): string {
  return [item.name, formatAmount(item)].filter(Boolean).join(separator);
}
