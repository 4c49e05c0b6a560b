import { screen } from '@testing-library/react-native';

import { createSyncedEngine } from '../../../../test/createSyncedEngine';
import type { FamilyData } from '../../../../test/createTestEngine';
import { enterText, pressControl } from '../../../../test/interactions';
import { buildEvent, buildMember, buildUser, USER_ID } from '../../../../test/records';
import { pickDateTime, renderApp } from '../../../../test/renderApp';
import type { CalendarEvent } from '../../../api/types';
import { EventEditorScreen } from '../EventEditorScreen';

const tom = buildMember({ displayName: 'Tom' });
const ivy = buildMember({ displayName: 'Ivy', isChild: true });
const members = [buildMember({ id: USER_ID, displayName: 'Noor' }), tom, ivy];
const start = new Date(2027, 0, 14, 16).toISOString();
const piano = buildEvent({ title: 'Piano', start, ownerId: tom.id, location: 'Music school' });

async function renderEditor(params: object, data: FamilyData) {
  const { engine, receiveSyncPage } = await createSyncedEngine({ members, ...data });
  await renderApp({ screens: { EventEditor: EventEditorScreen }, params, engine });
  return { getEvents: () => engine.getRecords('events'), receiveSyncPage };
}

function renderNewEvent(data: FamilyData = {}) {
  return renderEditor({ mode: 'create', start }, data);
}

function renderExistingEvent(event: CalendarEvent) {
  return renderEditor({ mode: 'edit', eventId: event.id }, { events: [event] });
}

describe('a new event', () => {
  test('takes the default visibility and reminder of the user', async () => {
    const user = buildUser({ defaultVisibility: 'personal', defaultReminderOffset: 15 });
    const { getEvents } = await renderNewEvent({ user });
    await enterText('Title', 'Yoga');

    await pressControl('button', 'Save');

    expect(getEvents()).toMatchObject([
      { title: 'Yoga', start, visibility: 'personal', reminderOffsets: [15] },
    ]);
  });

  test.each([
    ['  ', 'Give the event a title.'],
    ['x'.repeat(81), 'Use at most 80 characters (now 81).'],
  ])('keeps the invalid title "%s" and explains it', async (title, message) => {
    await renderNewEvent();
    await enterText('Title', title);

    await pressControl('button', 'Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveProp('value', title);
  });

  test('can belong to a child', async () => {
    const { getEvents } = await renderNewEvent();
    await enterText('Title', 'Swim');
    await pressControl('button', /^Belongs to/);
    await pressControl('radio', 'Ivy');

    await pressControl('button', 'Save');

    expect(getEvents()).toMatchObject([{ ownerId: ivy.id }]);
  });

  test('warns, without blocking, when a participant is busy', async () => {
    await renderNewEvent({ events: [piano] });

    await pressControl('checkbox', 'Tom');

    expect(screen.getByText('Tom is at Piano until 17:00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  test('is filled in from an earlier event with one tap', async () => {
    await renderNewEvent({ events: [piano] });
    await enterText('Title', 'pi');

    await pressControl('button', 'Fill in from Piano');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Piano');
    expect(screen.getByLabelText('Location')).toHaveDisplayValue('Music school');
  });

  test('suggests no earlier event once another field is filled in', async () => {
    await renderNewEvent({ events: [piano] });
    await enterText('Title', 'pi');

    await pressControl('checkbox', 'Ivy');

    expect(screen.queryByRole('button', { name: 'Fill in from Piano' })).toBeNull();
  });

  test('asks before a changed time is discarded', async () => {
    await renderNewEvent();
    await pickDateTime('Start time', new Date(2027, 0, 14, 18));

    await pressControl('button', 'Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('an existing event', () => {
  test('keeps the draft when a sync changes the event', async () => {
    const { getEvents, receiveSyncPage } = await renderExistingEvent(piano);
    await enterText('Title', 'Violin');

    await receiveSyncPage({ events: [{ ...piano, title: 'Cello', location: 'Hall' }] });

    expect(getEvents()).toMatchObject([{ title: 'Cello' }]);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Violin');
    expect(screen.getByLabelText('Location')).toHaveDisplayValue('Music school');
  });

  test('does not revert a field that another member changed meanwhile', async () => {
    const { getEvents, receiveSyncPage } = await renderExistingEvent(piano);
    await enterText('Title', 'Violin');
    await receiveSyncPage({ events: [{ ...piano, location: 'Hall' }] });

    await pressControl('button', 'Save');

    expect(getEvents()).toMatchObject([{ title: 'Violin', location: 'Hall' }]);
  });

  test('saves the typed text as a new event after another member deleted it', async () => {
    const { getEvents, receiveSyncPage } = await renderExistingEvent(piano);
    await enterText('Note', 'Bring the book');
    await receiveSyncPage({ removed: [{ recordType: 'events', id: piano.id }] });

    await pressControl('button', 'Save');

    expect(getEvents()).toMatchObject([
      { title: 'Piano', note: 'Bring the book', ownerId: USER_ID },
    ]);
  });

  test('offers no visibility control to a member who is not the owner', async () => {
    await renderExistingEvent(piano);

    expect(screen.getByText('Shared by Tom')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Personal' })).toBeNull();
  });

  test('allows at most five reminders', async () => {
    await renderExistingEvent({ ...piano, reminderOffsets: [0, 5, 10, 15, 30] });

    await pressControl('button', /^Remind/);

    expect(screen.getByRole('checkbox', { name: '1 day before' })).toBeDisabled();
  });

  test('is duplicated as an event of the user', async () => {
    const { getEvents } = await renderExistingEvent(piano);
    await pressControl('button', 'Duplicate');

    await pressControl('button', 'Save');

    expect(getEvents().filter(({ id }) => id !== piano.id)).toMatchObject([
      { title: 'Piano', start, ownerId: USER_ID },
    ]);
  });

  test.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])('after "%s" in the delete confirmation, %i events remain', async (answer, expectedCount) => {
    const { getEvents } = await renderExistingEvent(piano);
    await pressControl('button', 'Delete event');

    await pressControl('button', answer);

    expect(getEvents()).toHaveLength(expectedCount);
  });
});
