import { normalizeText } from '../text/normalizeText';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

const EXCERPT_PREFIX_LENGTH = 16;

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

/** Returns the segments of `text` from shortly before its first match, or none without a match. */
export function getMatchExcerpt(text: string, terms: readonly string[]): TextSegment[] {
  const textKey = normalizeText(text);
  if (!terms.some((term) => textKey.includes(term))) return [];

  const segments = splitByMatches(text.replace(/\s+/g, ' '), terms);
  const [firstSegment, ...laterSegments] = segments;
  const prefix = firstSegment?.isMatch === false ? Array.from(firstSegment.text) : [];
  if (prefix.length <= EXCERPT_PREFIX_LENGTH) return segments;
  const shortPrefix = prefix.slice(-EXCERPT_PREFIX_LENGTH).join('').replace(/^\S* /, '');
  return [{ text: `…${shortPrefix}`, isMatch: false }, ...laterSegments];
}
