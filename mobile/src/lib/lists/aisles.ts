import type { ListItem } from '../../api/types';
import { normalizeText } from '../text/normalizeText';
import { AISLE_KEYWORDS } from './aisleKeywords';
import { memoizeByIdentity } from '../records/memoizeByIdentity';

export type AisleId = keyof typeof AISLE_KEYWORDS | 'other';

export interface Aisle {
  id: AisleId;
  label: string;
}

export const OTHER_AISLE: Aisle = { id: 'other', label: 'Other' };

/** In display order. */
export const AISLES: readonly Aisle[] = [
  { id: 'produce', label: 'Fruit & veg' },
  { id: 'bakery', label: 'Bakery' },
  { id: 'dairy', label: 'Dairy & eggs' },
  { id: 'meat', label: 'Meat & fish' },
  { id: 'chilled', label: 'Deli & chilled' },
  { id: 'pantry', label: 'Food cupboard' },
  { id: 'snacks', label: 'Snacks & sweets' },
  { id: 'drinks', label: 'Drinks' },
  { id: 'frozen', label: 'Frozen' },
  { id: 'household', label: 'Household' },
  { id: 'health', label: 'Health & beauty' },
  { id: 'baby', label: 'Baby' },
  { id: 'pets', label: 'Pets' },
  OTHER_AISLE,
];

const MAX_KEYWORD_WORD_COUNT = 4;

/** Words that decide the aisle whatever the product is. */
const AISLE_ID_BY_MODIFIER = new Map<string, AisleId>([
  ['frozen', 'frozen'],
  ['tinned', 'pantry'],
  ['canned', 'pantry'],
  ['dried', 'pantry'],
]);

/** Starts a remark that follows the product: "Tuna in water", "Lemons (for the cake)". */
const REMARK_PATTERN = /(?: (?:for|from|in|with|without) |[,(]).*/;

/** Maps singular and plural to one stem: "berry" and "berries" both give "berri". */
function getWordStem(word: string): string {
  return word.replace(/s$/, '').replace(/e$/, '').replace(/y$/, 'i');
}

function getWordStems(normalizedText: string): string[] {
  return (normalizedText.match(/[a-z0-9]+/g) ?? []).map(getWordStem);
}

const AISLE_BY_KEYWORD = new Map(
  AISLES.flatMap((aisle) => {
    const keywords = aisle.id === 'other' ? [] : AISLE_KEYWORDS[aisle.id].split(',');
    return keywords.map((keyword) => [getWordStems(keyword).join(' '), aisle] as const);
  }),
);

function findAisleById(aisleId: string | null | undefined): Aisle | undefined {
  return AISLES.find((aisle) => aisle.id === aisleId);
}

/** The last keyword wins ("chocolate milk" is milk), then the longest ("peanut butter"). */
function findAisleByKeyword(stems: string[]): Aisle | undefined {
  for (let end = stems.length; end > 0; end -= 1) {
    for (let start = Math.max(0, end - MAX_KEYWORD_WORD_COUNT); start < end; start += 1) {
      const aisle = AISLE_BY_KEYWORD.get(stems.slice(start, end).join(' '));
      if (aisle) return aisle;
    }
  }
  return undefined;
}

/** Returns the aisle that the keyword table gives for `name`. */
export function detectAisle(name: string): Aisle {
  const normalizedName = normalizeText(name);
  const stems = getWordStems(normalizedName);
  const modifierAisleId = stems.map((stem) => AISLE_ID_BY_MODIFIER.get(stem)).find(Boolean);
  return (
    findAisleById(modifierAisleId) ??
    findAisleByKeyword(getWordStems(normalizedName.replace(REMARK_PATTERN, ''))) ??
    findAisleByKeyword(stems) ??
    OTHER_AISLE
  );
}

/** Returns true if the whole of `name` is in the keyword table. */
export function isKnownProduct(name: string): boolean {
  return AISLE_BY_KEYWORD.has(getWordStems(normalizeText(name)).join(' '));
}

/** Returns the aisle in `item.category`, which a member chose, or else the detected aisle. */
export const getItemAisle = memoizeByIdentity(
  (item: Pick<ListItem, 'name' | 'category'>): Aisle =>
    findAisleById(item.category) ?? detectAisle(item.name),
);
