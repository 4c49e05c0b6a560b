import { buildEvent, buildUser } from '../../../../test/records';
import { createNewEventDraft } from '../eventDraft';
import { applySuggestion, suggestEvents } from '../eventSuggestions';

const events = [
  buildEvent({ id: 'oldCafe', title: 'Café', start: '2026-01-01T10:00:00.000Z' }),
  buildEvent({ id: 'camping', title: 'Camping', start: '2026-06-01T10:00:00.000Z' }),
  buildEvent({ id: 'newCafe', title: 'Café', start: '2027-01-01T10:00:00.000Z' }),
];
const draft = createNewEventDraft(buildUser(), new Date('2027-02-01T15:00Z'));

test.each([
  ['c', []],
  ['ca', ['newCafe', 'camping']],
  [' CAFE', ['newCafe']],
  ['ping', []],
])('suggests for "%s" the events %j', (typedTitle, expected) => {
  expect(suggestEvents(events, typedTitle).map(({ id }) => id)).toEqual(expected);
});

test('keeps the start of the draft and takes the duration of the suggestion', () => {
  const event = buildEvent({ start: '2027-01-01T10:00:00.000Z', end: '2027-01-01T10:45:00.000Z' });

  expect(applySuggestion(draft, event).times).toEqual({
    ...draft.times,
    end: new Date('2027-02-01T15:45Z'),
  });
});

test.each([
  ['personal', 'shared'],
  ['shared', 'personal'],
] as const)('a %s draft with a %s suggestion is personal', (draftVisibility, visibility) => {
  const result = applySuggestion(
    { ...draft, visibility: draftVisibility },
    buildEvent({ visibility }),
  );

  expect(result.visibility).toBe('personal');
});
