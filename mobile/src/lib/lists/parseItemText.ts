import { collapseWhitespace } from '../text/collapseWhitespace';
import { isKnownProduct } from './aisles';
import { parseQuantity, QUANTITY_SOURCE } from './quantity';
import { normalizeUnit, UNIT_SOURCE } from './units';

export interface ParsedItem {
  name: string;
  quantity: number | null;
  unit: string | null;
}

const NAME = '(?<name>.+?)';
const QUANTITY = `(?<quantity>${QUANTITY_SOURCE})`;
const UNIT = String.raw`(?<unit>${UNIT_SOURCE})\.?`;
const TIMES = '[x×]';

function compilePattern(source: string): RegExp {
  return new RegExp(`^(?:${source})$`, 'i');
}

/** In order of precedence. */
const AMOUNT_PATTERNS = [
  `${QUANTITY} ?${TIMES} ${NAME}`, // 2 x Milk
  String.raw`${NAME} \(${QUANTITY}(?: ?${UNIT})?\)`, // Milk (2 l)
  `${NAME}(?:[,:]| [-–])? (?:${TIMES} ?)?${QUANTITY}(?: ?${UNIT}| ?${TIMES})?`, // Milk x2, Milk 2 l
  `${QUANTITY} ?${UNIT} (?:of )?${NAME}`, // 2 l of milk
].map(compilePattern);

const LEADING_NUMBER_PATTERN = compilePattern(`${QUANTITY} ${NAME}`);

/** Texts whose last number describes the product. */
const DESCRIPTIVE_NUMBER_PATTERNS = [
  String.raw`.*\d ?${TIMES} ?${QUANTITY} ?${UNIT}`, // Beer 6 x 330 ml
  String.raw`.*\b(?:age|factor|no\.?|number|size|spf|stage|type|year) ${QUANTITY}`, // Nappies size 4
  String.raw`.* 0\d+|0\d+ .*`, // Flour 00
].map(compilePattern);

const NUMERIC_TEXT_PATTERN = /^[\d .,/]*$/;

function matchAmount(text: string, pattern: RegExp): ParsedItem | undefined {
  const groups = pattern.exec(text)?.groups ?? {};
  const name = groups.name ?? '';
  const unit = normalizeUnit(groups.unit ?? '');
  const quantity = parseQuantity(groups.quantity ?? '', unit);
  return quantity === null || NUMERIC_TEXT_PATTERN.test(name)
    ? undefined
    : { name, quantity, unit };
}

/** A bare leading number counts only a known product: "6 eggs", but not "5 spice mix". */
function matchProductCount(text: string): ParsedItem | undefined {
  const item = matchAmount(text, LEADING_NUMBER_PATTERN);
  return item && isKnownProduct(item.name) && !isKnownProduct(text) ? item : undefined;
}

/** Returns an item whose name is the whole of `text`. */
export function createLiteralItem(text: string): ParsedItem {
  return { name: collapseWhitespace(text), quantity: null, unit: null };
}

/** Splits one line of free text into name, quantity and unit. It does not check their limits. */
export function parseItemText(text: string): ParsedItem {
  const literalItem = createLiteralItem(text);
  const line = literalItem.name;
  if (DESCRIPTIVE_NUMBER_PATTERNS.some((pattern) => pattern.test(line))) return literalItem;

  for (const pattern of AMOUNT_PATTERNS) {
    const item = matchAmount(line, pattern);
    if (item) return item;
  }
  return matchProductCount(line) ?? literalItem;
}
