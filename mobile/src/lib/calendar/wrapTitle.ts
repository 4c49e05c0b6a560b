// Approximate advance widths of the app's semibold font, in em.
const NARROW_CHARACTERS = /[ iIjlft.,:;'’!()-]/;
const WIDE_CHARACTERS = /[mwMW\u2e80-\uffff]/;
const NARROW_WIDTH = 0.3;
const REGULAR_WIDTH = 0.6;
const WIDE_WIDTH = 0.95;

// A line may break after a space, a hyphen or any Chinese or Japanese character.
const WORD_PATTERN = /[\u2e80-\u9fff] ?|[^ \-\u2e80-\u9fff]+-* ?|-+ ?/g;

function estimateWidth(text: string): number {
  let width = 0;
  for (const character of text) {
    if (NARROW_CHARACTERS.test(character)) {
      width += NARROW_WIDTH;
    } else {
      width += WIDE_CHARACTERS.test(character) ? WIDE_WIDTH : REGULAR_WIDTH;
    }
  }
  return width;
}

/**
 * Splits `title` at word boundaries into at most `maxLineCount` lines of about `lineWidth` em.
 * A longer word stays whole and the last line takes the remainder; the caller clips both.
 */
export function wrapTitle(title: string, lineWidth: number, maxLineCount: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const word of title.replace(/\s+/g, ' ').match(WORD_PATTERN) ?? []) {
    const canBreak = line !== '' && lines.length < maxLineCount - 1;
    if (canBreak && estimateWidth(line + word.trimEnd()) > lineWidth) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += word;
  }
  return [...lines, line.trimEnd()];
}
