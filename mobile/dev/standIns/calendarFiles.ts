import AsyncStorage from '@react-native-async-storage/async-storage';

import { decodeCalendarFile } from '../../src/lib/ics/decodeCalendar';
import type { CalendarFileService } from '../../src/services/calendarFiles';
import { pickBrowserFile } from './pickBrowserFile';

const FEED_KEY_PREFIX = 'dev.feedCopy.';

export const browserCalendarFiles: CalendarFileService = {
  async pickFile() {
    const file = await pickBrowserFile();
    if (!file) return null;
    return {
      name: file.name,
      byteCount: file.size,
      readText: async () => decodeCalendarFile(new Uint8Array(await file.arrayBuffer())),
    };
  },
  async listFeedCopyIds() {
    const keys = await AsyncStorage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(FEED_KEY_PREFIX))
      .map((key) => key.slice(FEED_KEY_PREFIX.length));
  },
  readFeedCopy: (feedId) => AsyncStorage.getItem(FEED_KEY_PREFIX + feedId),
  writeFeedCopy: (feedId, content) => AsyncStorage.setItem(FEED_KEY_PREFIX + feedId, content),
  deleteFeedCopy: (feedId) => AsyncStorage.removeItem(FEED_KEY_PREFIX + feedId),
};
