import { collapseWhitespace } from './collapseWhitespace';

const ASCII_TEXT = /^[ -~]*$/;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

// Unicode has no decomposition for these letters, and phone keyboards type curly apostrophes.
const FOLDED_CHARACTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const FOLDED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(FOLDED_CHARACTERS).join('')}]`, 'g');

function foldUnicode(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(FOLDED_CHARACTER_PATTERN, (character) => FOLDED_CHARACTERS[character] ?? character);
}

/** Returns a comparison key for `text` that ignores case, accents and spacing. */
export function normalizeText(text: string): string {
  // On Android, Hermes implements `normalize` with a slow call into Java.
  const foldedText = ASCII_TEXT.test(text) ? text.toLowerCase() : foldUnicode(text);
  return collapseWhitespace(foldedText);
}
