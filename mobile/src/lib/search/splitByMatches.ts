import { normalizeText } from '../text/normalizeText';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` into consecutive segments, marking the first match of each normalised term. */
export function splitByMatches(text: string, terms: readonly string[]): TextSegment[] {
  // Normalising changes lengths ("ß" gives "ss"), so offsets are counted character by character.
  const characters = Array.from(text.normalize('NFC'), (character) => ({
    character,
    key: normalizeText(character) || ' ',
  }));
  const textKey = characters.map(({ key }) => key).join('');
  const ranges = terms
    .map((term) => ({ start: textKey.indexOf(term), length: term.length }))
    .filter(({ start }) => start >= 0);

  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { character, key } of characters) {
    const isMatch = ranges.some(
      ({ start, length }) => offset + key.length > start && offset < start + length,
    );
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
    offset += key.length;
  }
  return segments;
}
