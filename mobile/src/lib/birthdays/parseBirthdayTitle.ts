import { collapseWhitespace } from '../text/collapseWhitespace';

const CAKE_EMOJI = '🎂';
const DECORATIONS = /🎂|🎉|🎈|🎁|🥳|\ufe0f|!/g;

// "birthday", "40th Birthday", "bday", "b-day"
const KEYWORD = String.raw`(?:\d+(?:st|nd|rd|th) )?(?:birthday|b[-'’]?day)`;

const NAMELESS_TITLE_PATTERN = new RegExp(`^(?:happy )?${KEYWORD}$`, 'i');

const TITLE_PATTERNS = [
  // "Birthday: Anna", "Birthday - Anna", "Birthday of Anna"
  new RegExp(`^${KEYWORD}(?: ?[:–—-] ?| of )(.+)$`, 'i'),
  // "Happy birthday, Anna"
  new RegExp(`^happy ${KEYWORD},? (.+)$`, 'i'),
  // "Anna's birthday", "James’ 40th Birthday", "Anna bday", "Anna - birthday (1987)"
  new RegExp(String.raw`^(.+?)(?:['’]s?| ?[:–—-])? ${KEYWORD}(?: \(.*\))?$`, 'i'),
];

/** Returns the person's name, or null if `title` does not mark a person's birthday. */
export function parseBirthdayTitle(title: string): string | null {
  const plainTitle = collapseWhitespace(title.replace(DECORATIONS, ' '));
  if (plainTitle === '' || NAMELESS_TITLE_PATTERN.test(plainTitle)) {
    return null;
  }
  for (const pattern of TITLE_PATTERNS) {
    const name = pattern.exec(plainTitle)?.[1];
    if (name) {
      return name;
    }
  }
  return title.includes(CAKE_EMOJI) ? plainTitle : null;
}
