const SPELLINGS_BY_SYMBOL = {
  kg: 'kgs kilo kilos kilogram kilograms',
  g: 'gr gram grams',
  l: 'ltr litre litres liter liters',
  dl: '',
  cl: '',
  ml: 'millilitre millilitres',
  lb: 'lbs',
  oz: 'ounce ounces',
  pt: 'pts',
  pcs: 'pc piece pieces',
  tsp: 'teaspoon teaspoons',
  tbsp: 'tablespoon tablespoons',
};

/** Units that have no symbol and are stored as typed. */
const WORD_UNITS = `
  bag bags bar bars bottle bottles box boxes bunch bunches can cans carton cartons clove cloves cup
  cups dozen jar jars loaf loaves pack packs packet packets pair pairs pint pints pot pots punnet
  punnets roll rolls slice slices tin tins tray trays tub tubs tube tubes`;

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

const UNIT_BY_SPELLING = new Map([
  ...Object.entries(SPELLINGS_BY_SYMBOL).flatMap(([symbol, spellings]) =>
    splitWords(`${symbol} ${spellings}`).map((spelling) => [spelling, symbol] as const),
  ),
  ...splitWords(WORD_UNITS).map((word) => [word, word] as const),
]);

/** Regular expression source that matches any known spelling of a unit. */
export const UNIT_SOURCE = [...UNIT_BY_SPELLING.keys()].join('|');

/** Returns the stored form of a unit: "Kilos" gives "kg", and an unknown unit is only trimmed. */
export function normalizeUnit(text: string): string | null {
  const trimmedText = text.trim();
  return UNIT_BY_SPELLING.get(trimmedText.toLowerCase()) ?? (trimmedText || null);
}
