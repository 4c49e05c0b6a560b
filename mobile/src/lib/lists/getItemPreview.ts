import { normalizeText } from '../text/normalizeText';
import type { ListContext } from './itemHistory';
import { parseItemLines, validateItems } from './parseItemLines';
import type { ParsedLines } from './parseItemLines';
import { createLiteralItem } from './parseItemText';
import type { ParsedItem } from './parseItemText';
import { suggestItemNames } from './suggestItemNames';

export interface ItemPreview extends ParsedLines {
  /** The text as one name, if that is valid and differs from the parsed item. */
  literalItem?: ParsedItem;
  /** Earlier names, each with the typed amount. */
  suggestions: ParsedItem[];
}

/** Returns what the add bar adds for `text`, and the alternatives that it offers. */
export function getItemPreview(text: string, context: ListContext): ItemPreview {
  const parsedLines = parseItemLines(text, context.history);
  const literalItem = createLiteralItem(text);
  if (text.trim().includes('\n') || validateItems([literalItem]).error) {
    return { ...parsedLines, suggestions: [] };
  }

  const [typedItem = literalItem] = parsedLines.items;
  const isSplit = parsedLines.error !== undefined || typedItem.name !== literalItem.name;
  // In "Omega 3", the number belongs to the suggestion "Omega 3 capsules" and is not its amount.
  const suggestions = suggestItemNames(typedItem.name, context).map((name) =>
    normalizeText(name).includes(normalizeText(text))
      ? createLiteralItem(name)
      : { ...typedItem, name },
  );
  return { ...parsedLines, literalItem: isSplit ? literalItem : undefined, suggestions };
}
