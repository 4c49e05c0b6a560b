import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { createTestEngine } from '../../../../test/createTestEngine';
import { buildBirthday, buildEvent, buildTask, createId } from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';
import { enableManualTimers } from '../../../../test/timers';
import * as describeItems from '../../../lib/calendar/describeItems';
import { CalendarScreen } from '../CalendarScreen';

const NOW = new Date(2027, 0, 13, 9, 41);

function buildVetVisit(overrides = {}) {
  return buildEvent({
    title: 'Vet',
    start: new Date(2027, 0, 13, 11).toISOString(),
    end: new Date(2027, 0, 13, 12).toISOString(),
    ...overrides,
  });
}

async function renderCalendar(view, records = {}) {
  const engine = await createTestEngine(records);
  await engine.deviceValues.set('calendarView', view);
  return renderApp({ screens: { Tabs: CalendarScreen }, engine });
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

function renameEvent(engine, { id }, title) {
  return act(() =>
    engine.saveEdits([{ action: 'update', recordType: 'events', id, fields: { title } }]),
  );
}

beforeEach(() => enableManualTimers({ now: NOW }));
afterEach(() => jest.restoreAllMocks());

test.each(['month', 'week', 'agenda'])(
  'the %s view shows events, tasks and birthdays',
  async (view) => {
    await renderCalendar(view, {
      events: [buildVetVisit()],
      tasks: [buildTask({ title: 'Bins', dueAt: NOW.toISOString(), hasDueTime: true })],
      birthdays: [buildBirthday({ name: 'Rosa', month: 1, day: 13 })],
    });

    // The week view's bars are decorative; the cell beneath them carries their names.
    const includeHiddenElements = view === 'week';
    expect(screen.getAllByText(/^(Vet|Bins|Rosa)/, { includeHiddenElements })).toHaveLength(3);
  },
);

test('"+" starts an event at the next full hour of today', async () => {
  const { navigation } = await renderCalendar('agenda');

  await fireEventAsync.press(getButton('New event'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'EventEditor',
    params: { mode: 'create', start: new Date(2027, 0, 13, 10).toISOString() },
  });
});

test('"+" starts an event on the day that was tapped', async () => {
  const { navigation } = await renderCalendar('week');
  await fireEventAsync.press(screen.getByLabelText('Friday 15 January'));

  await fireEventAsync.press(getButton('New event'));

  expect(navigation.getCurrentRoute().params.start).toBe(new Date(2027, 0, 15, 9).toISOString());
});

test('Android back returns from the agenda of a tapped day', async () => {
  await renderCalendar('month');
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await fireEventAsync.press(screen.getByLabelText('Friday 15 January'));
  const [, pressBack] = addListener.mock.lastCall;

  await act(async () => pressBack());

  expect(screen.getByLabelText('Month')).toBeChecked();
});

test('a long press on a day starts an event on that day', async () => {
  const { navigation } = await renderCalendar('month');

  await fireEventAsync(screen.getByLabelText('Friday 15 January'), 'longPress');

  expect(navigation.getCurrentRoute().params.start).toBe(new Date(2027, 0, 15, 9).toISOString());
});

test('opens the tapped occurrence of a series', async () => {
  const event = buildVetVisit({ repeat: 'daily' });
  const { navigation } = await renderCalendar('week', { events: [event] });

  await fireEventAsync.press(screen.getByLabelText(/^Vet, Friday 15 January/));

  expect(navigation.getCurrentRoute().params).toEqual({
    mode: 'edit',
    eventId: event.id,
    occurrenceStart: new Date(2027, 0, 15, 11).toISOString(),
  });
});

test('opens one of several overlapping events from a sheet', async () => {
  const swim = buildVetVisit({ title: 'Swim' });
  const { navigation } = await renderCalendar('week', { events: [buildVetVisit(), swim] });
  await fireEventAsync.press(screen.getByLabelText(/Wednesday 13 January, from 11:00$/));

  await fireEventAsync.press(screen.getByLabelText(/^Swim, 11:00 to 12:00/));

  expect(navigation.getCurrentRoute().params).toMatchObject({ eventId: swim.id });
});

test('opens the only all-day item of a day from the week view', async () => {
  const birthdays = [buildBirthday({ name: 'Rosa', month: 1, day: 15 })];
  const { navigation } = await renderCalendar('week', { birthdays });

  await fireEventAsync.press(screen.getByLabelText(/^Rosa.*Friday 15 January$/));

  expect(navigation.getCurrentRoute().name).toBe('BirthdayDetail');
});

test('opens the agenda for a day with several all-day items', async () => {
  const birthdays = ['Rosa', 'Rose'].map((name) => buildBirthday({ name, month: 1, day: 15 }));
  await renderCalendar('week', { birthdays });

  await fireEventAsync.press(screen.getByLabelText(/^Ros.*Friday 15 January$/));

  expect(screen.getByLabelText('Agenda')).toBeChecked();
});

test('marks an event that was edited offline as pending', async () => {
  const event = buildVetVisit();
  const { engine } = await renderCalendar('agenda', { events: [event] });

  await renameEvent(engine, event, 'Vet with Leo');

  expect(screen.getByText('pending')).toBeOnTheScreen();
});

test('renders only the changed month cell after an edit', async () => {
  const event = buildVetVisit();
  const dailyEvent = buildVetVisit({ title: 'Walk', repeat: 'daily' });
  const { engine } = await renderCalendar('month', { events: [event, dailyEvent] });
  const describeMonthCell = jest.spyOn(describeItems, 'describeMonthCell');

  await renameEvent(engine, event, 'Vet with Leo');

  expect(describeMonthCell).toHaveBeenCalledTimes(1);
});

test('"Show all plans" clears a filter that hides everything', async () => {
  const event = buildVetVisit();
  const { engine } = await renderCalendar('agenda', { events: [event] });
  await act(() => engine.familyValues.set('hiddenCalendarIds', [event.ownerId]));

  await fireEventAsync.press(getButton('Show all plans'));

  expect(screen.getByText('Vet')).toBeOnTheScreen();
});

test('shows the event of a former member who was switched off', async () => {
  const event = buildVetVisit({ ownerId: createId() });
  const { engine } = await renderCalendar('agenda', { events: [event] });

  await act(() => engine.familyValues.set('hiddenCalendarIds', [event.ownerId]));

  expect(screen.getByLabelText('Vet, 11:00 to 12:00, Former member')).toBeOnTheScreen();
});

test('the filter sheet leads to the calendar sources', async () => {
  const { navigation } = await renderCalendar('agenda');
  await fireEventAsync.press(getButton('Filter'));

  await fireEventAsync.press(screen.getByText('Import and subscribe'));

  expect(navigation.getCurrentRoute().name).toBe('CalendarSources');
});
