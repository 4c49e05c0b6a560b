import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import { decodeCalendarFile } from '../lib/ics/decodeCalendar';

export interface PickedFile {
  name: string;
  byteCount: number;
  readText(): Promise<string>;
}

export interface CalendarFileService {
  /** Returns null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  listFeedCopyIds(): Promise<string[]>;
  readFeedCopy(feedId: string): Promise<string | null>;
  writeFeedCopy(feedId: string, content: string): Promise<void>;
  deleteFeedCopy(feedId: string): Promise<void>;
}

// A feed can exceed the 2 MB that AsyncStorage allows per key on Android, so copies are files.
const FEED_DIRECTORY_NAME = 'calendar-feeds';

function getFeedFile(feedId: string): File {
  return new File(Paths.document, FEED_DIRECTORY_NAME, feedId);
}

export const deviceCalendarFiles: CalendarFileService = {
  async pickFile() {
    // Android reports many .ics files as application/octet-stream, so no type is filtered out.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      byteCount: file.size,
      // `File.text` rejects on iOS if a line is folded inside a character.
      readText: async () => decodeCalendarFile(await file.bytes()),
    };
  },

  async listFeedCopyIds() {
    const directory = new Directory(Paths.document, FEED_DIRECTORY_NAME);
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },

  async readFeedCopy(feedId) {
    const file = getFeedFile(feedId);
    return file.exists ? file.text() : null;
  },

  async writeFeedCopy(feedId, content) {
    const file = getFeedFile(feedId);
    if (!file.exists) file.create({ intermediates: true });
    file.write(content);
  },

  async deleteFeedCopy(feedId) {
    const file = getFeedFile(feedId);
    if (file.exists) file.delete();
  },
};
