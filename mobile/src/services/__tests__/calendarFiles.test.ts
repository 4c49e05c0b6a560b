import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { deviceCalendarFiles } from '../calendarFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('returns null if the user cancels the picker', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceCalendarFiles.pickFile()).toBeNull();
});

test('reads the picked file', async () => {
  const file = new File(Paths.cache, 'copy.ics');
  file.write('BEGIN:VCALENDAR\nSUMMARY:Müller');
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'home.ics', uri: file.uri }],
  });

  const pickedFile = await deviceCalendarFiles.pickFile();

  expect(await pickedFile.readText()).toBe('BEGIN:VCALENDAR\nSUMMARY:Müller');
});

test('replaces the copy of a feed', async () => {
  await deviceCalendarFiles.writeFeedCopy('school', 'first copy');

  await deviceCalendarFiles.writeFeedCopy('school', 'second');

  expect(await deviceCalendarFiles.readFeedCopy('school')).toBe('second');
});

test('does not list a deleted copy', async () => {
  await deviceCalendarFiles.writeFeedCopy('school', '{}');
  await deviceCalendarFiles.writeFeedCopy('club', '{}');

  await deviceCalendarFiles.deleteFeedCopy('club');

  expect(await deviceCalendarFiles.listFeedCopyIds()).toEqual(['school']);
});
