import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { browserCalendarFiles } from '../../../../dev/standIns/calendarFiles';
import { buildCalendarFile, buildLargeCalendar } from '../../../../test/calendarFiles';
import {
  buildJsonResponse,
  createTestEngine,
  failRequest,
} from '../../../../test/createTestEngine';
import { enterText, pressControl } from '../../../../test/interactions';
import { buildCalendarFeed, buildSyncPage } from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';
import { useFeedUpdates } from '../../../hooks/useFeedUpdates';
import { downloadFeed } from '../../../services/downloadFeed';
import { CalendarSourcesScreen } from '../CalendarSourcesScreen';
import { EventImportScreen } from '../EventImportScreen';
import { FeedEditorScreen } from '../FeedEditorScreen';

const CALENDAR_FILE = buildCalendarFile([
  'UID:1',
  'SUMMARY:Sports day',
  'DTSTART:20270120T090000Z',
]);
const PRIVATE_CALENDAR_FILE = buildCalendarFile([
  'SUMMARY:Interview',
  'DTSTART:20270120T090000Z',
  'CLASS:PRIVATE',
]);
const MEGABYTE = 1024 * 1024;
const feed = buildCalendarFeed();
const fetchFeed = jest.fn();
globalThis.fetch = fetchFeed;

beforeEach(async () => {
  fetchFeed.mockReset().mockImplementation(async () => new Response(CALENDAR_FILE));
  await AsyncStorage.clear();
});

describe('import', () => {
  async function chooseFile({
    byteCount = 100,
    readText = async () => CALENDAR_FILE,
    engine = undefined,
  } = {}) {
    const pickFile = async () => ({ name: 'school.ics', byteCount, readText });
    const app = await renderApp({
      screens: { EventImport: EventImportScreen },
      params: { source: 'file' },
      services: { calendarFiles: { ...browserCalendarFiles, pickFile } },
      engine,
    });
    await pressControl('button', 'Choose file');
    return app;
  }

  async function choosePhoneCalendar(calendarSample = 'typical') {
    const app = await renderApp({
      screens: { EventImport: EventImportScreen },
      params: { source: 'device' },
      standIns: { calendarPermission: 'granted', calendarSample },
    });
    await pressControl('checkbox', /Home/);
    return app;
  }

  test('imports as personal unless the user chooses otherwise', async () => {
    const { engine } = await chooseFile();

    await pressControl('button', 'Import 1 event');

    expect(engine.getRecords('events')).toMatchObject([
      { title: 'Sports day', visibility: 'personal' },
    ]);
  });

  test('the preview says that a private event is not shared', async () => {
    await chooseFile({ readText: async () => PRIVATE_CALENDAR_FILE });

    expect(await screen.findByText(/except 1 event marked private/)).toBeVisible();
  });

  test('stopping an import that is paused offline offers the remaining events', async () => {
    await chooseFile({ readText: async () => buildLargeCalendar(130) });
    await pressControl('button', 'Import 130 events');

    await pressControl('button', 'Stop');

    expect(screen.getByRole('button', { name: 'Import 30 events' })).toBeVisible();
  });

  test('refuses a file over 20 MB without reading it', async () => {
    const readText = jest.fn();

    await chooseFile({ byteCount: 21 * MEGABYTE, readText });

    expect(await screen.findByText(/larger than 20 MB/)).toBeVisible();
    expect(readText).not.toHaveBeenCalled();
  });

  test('shows why the server refused a batch, and offers the events again', async () => {
    const engine = await createTestEngine({
      fetch: async ({ method }) =>
        method === 'POST'
          ? buildJsonResponse({ code: 'limit_reached', message: '' }, 403)
          : buildJsonResponse(buildSyncPage()),
    });
    await chooseFile({ engine });

    await pressControl('button', 'Import 1 event');

    expect(await screen.findByText(/The import stopped.*limit/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Import 1 event' })).toBeVisible();
  });

  test('keeps a private event of the phone personal in a shared import', async () => {
    const { engine } = await choosePhoneCalendar();
    await pressControl('button', 'Preview events');
    await pressControl('radio', /^Shared/);

    await pressControl('button', /^Import \d+ events/);

    expect(
      engine.getRecords('events').filter(({ visibility }) => visibility === 'personal'),
    ).toMatchObject([{ title: 'Collect the surprise gift' }]);
  });

  test('shows a failure instead of an empty preview if the phone’s calendar cannot be read', async () => {
    await choosePhoneCalendar('failure');

    await pressControl('button', 'Preview events');

    expect(await screen.findByText('Couldn’t read your calendars')).toBeVisible();
  });
});

describe('downloadFeed', () => {
  const createEndlessBody = () =>
    new ReadableStream({ pull: (stream) => stream.enqueue(new Uint8Array(21 * MEGABYTE)) });

  test('requests a webcal address over https, without credentials', async () => {
    await downloadFeed('webcal://school.example/term.ics', 'UTC');

    expect(fetchFeed).toHaveBeenCalledWith('https://school.example/term.ics', {
      credentials: 'omit',
      signal: expect.anything(),
    });
  });

  test.each([
    ['notFound', async () => new Response('', { status: 404 })],
    ['forbidden', async () => new Response('', { status: 401 })],
    ['serverError', async () => new Response('', { status: 503 })],
    ['notCalendar', async () => new Response('<html>')],
    ['tooLarge', async () => ({ ok: true, headers: new Headers(), body: createEndlessBody() })],
    ['unreachable', failRequest],
  ])('reports %s', async (code, respond) => {
    fetchFeed.mockImplementation(respond);

    await expect(downloadFeed(feed.url, 'UTC')).rejects.toMatchObject({ code });
  });
});

describe('subscriptions', () => {
  function UpdatingSourcesScreen(props) {
    useFeedUpdates();
    return <CalendarSourcesScreen {...props} />;
  }

  async function renderWithCopy(fetchTime, url = feed.url) {
    const copy = { url, fetchedAt: Date.parse(fetchTime), events: [], skippedCount: 0 };
    await browserCalendarFiles.writeFeedCopy(feed.id, JSON.stringify(copy));
    const engine = await createTestEngine({ calendarFeeds: [feed] });
    return renderApp({ screens: { CalendarSources: UpdatingSourcesScreen }, engine });
  }

  test('does not download a feed that has a copy from today', async () => {
    await renderWithCopy('2027-01-13T07:05');

    expect(await screen.findByText('0 events · updated today at 7:05')).toBeVisible();
    expect(fetchFeed).not.toHaveBeenCalled();
  });

  test.each([
    ['from yesterday', '2027-01-12T23:00', feed.url],
    ['of another address', '2027-01-13T07:05', 'https://club.example/matches.ics'],
  ])('replaces a copy %s', async (_, fetchTime, url) => {
    await renderWithCopy(fetchTime, url);

    expect(await screen.findByText(/^1 event · updated today/)).toBeVisible();
  });

  test('replaces a copy from today on pull to refresh', async () => {
    await renderWithCopy('2027-01-13T07:05');
    await screen.findByText(/^0 events/);

    await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText(/^1 event · updated today/)).toBeVisible();
  });

  test('keeps the copy and says when it is from if a refresh fails', async () => {
    fetchFeed.mockResolvedValue(new Response('', { status: 503 }));

    await renderWithCopy('2027-01-12T07:05');

    expect(await screen.findByText(/Couldn’t update.*yesterday at 7:05/)).toBeVisible();
  });

  test('deletes the copies at sign-out', async () => {
    const { engine } = await renderWithCopy('2027-01-13T07:05');
    await screen.findByText(/updated today/);

    await act(() => engine.signOut());

    expect(await browserCalendarFiles.listFeedCopyIds()).toEqual([]);
  });

  test('warns before saving that the family can open a link with private events', async () => {
    fetchFeed.mockResolvedValue(new Response(PRIVATE_CALENDAR_FILE));
    await renderApp({ screens: { FeedEditor: FeedEditorScreen } });
    await enterText('Calendar link', feed.url);

    await fireEventAsync(screen.getByLabelText('Calendar link'), 'blur');

    expect(await screen.findByText(/1 private event.*Anyone in your family/)).toBeVisible();
  });

  test('saves a subscription without waiting for its download', async () => {
    const { engine } = await renderApp({ screens: { FeedEditor: FeedEditorScreen } });
    await enterText('Calendar link', ' webcal://club.example/u9.ics');
    await enterText('Name', 'Under 9s');

    await pressControl('button', 'Save');

    expect(engine.getRecords('calendarFeeds')).toMatchObject([
      { url: 'https://club.example/u9.ics', name: 'Under 9s' },
    ]);
  });
});
