import Color from 'color';

import {
  DARK_PALETTE,
  FORMER_MEMBER_COLOUR,
  LIGHT_PALETTE,
  MEMBER_COLOURS,
  ON_MEMBER_COLOUR,
} from '../palettes';
import { getBadgeTint, getChipTint } from '../tint';

const AA_RATIO = 4.5;
const AVATAR_COLOURS = [...MEMBER_COLOURS.map(({ value }) => value), FORMER_MEMBER_COLOUR];
const ACCENTS = ['calendar', 'tasks', 'lists', 'birthdays', 'family', 'error'];
const TONES = [...ACCENTS, 'success', 'warning', 'secondary', 'text'];

function getContrast({ text, background }) {
  return Color(text).contrast(Color(background));
}

test.each(AVATAR_COLOURS)('an initial is readable on %s', (background) => {
  expect(getContrast({ text: ON_MEMBER_COLOUR, background })).toBeGreaterThanOrEqual(AA_RATIO);
});

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('%s theme', (_name, palette) => {
  test.each([...AVATAR_COLOURS, '#000000', '#FFFFFF'])('a chip in %s is readable', (colour) => {
    expect(getContrast(getChipTint(colour, palette))).toBeGreaterThanOrEqual(AA_RATIO);
  });

  test.each(ACCENTS)('a button label is readable on %s', (accent) => {
    expect(
      getContrast({ text: palette.onAccent, background: palette[accent] }),
    ).toBeGreaterThanOrEqual(AA_RATIO);
  });

  describe.each(['background', 'card'])('on the %s', (surface) => {
    test.each(TONES)('%s text is readable', (tone) => {
      expect(
        getContrast({ text: palette[tone], background: palette[surface] }),
      ).toBeGreaterThanOrEqual(AA_RATIO);
    });

    test.each(TONES)('a %s badge is readable', (tone) => {
      expect(getContrast(getBadgeTint(palette[tone], palette[surface]))).toBeGreaterThanOrEqual(
        AA_RATIO,
      );
    });
  });
});
