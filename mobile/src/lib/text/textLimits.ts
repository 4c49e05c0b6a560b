/** Maximum lengths in code points, by API schema and field. A test compares them with the OpenAPI file. */
export const MAX_LENGTHS = {
  Event: { title: 80, location: 200, note: 1000 },
  Task: { title: 80, note: 1000 },
  ShoppingList: { name: 40 },
  ListItem: { name: 60, unit: 20 },
  Birthday: { name: 80 },
  GiftIdea: { text: 200 },
  CalendarFeed: { name: 40, url: 2000 },
  Family: { name: 40, displayName: 40 },
} as const;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns the message for a field whose trimmed `text` exceeds `maxLength`, or undefined. */
export function getLengthError(text: string, maxLength: number): string | undefined {
  const length = countCodePoints(text.trim());
  return length > maxLength ? `Use at most ${maxLength} characters (now ${length}).` : undefined;
}
