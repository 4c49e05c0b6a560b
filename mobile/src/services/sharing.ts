import { Directory, File, Paths } from 'expo-file-system';
import { Platform, Share } from 'react-native';

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface SharingService {
  shareText(message: string): Promise<void>;
  /** Asks the user for a destination and writes `file` there. Returns false if the user cancels. */
  exportFile(file: TextFile): Promise<boolean>;
}

async function exportThroughShareSheet({ name, content }: TextFile): Promise<boolean> {
  const temporaryFile = new File(Paths.cache, name);
  temporaryFile.write(content);
  try {
    const { action } = await Share.share({ url: temporaryFile.uri });
    return action === Share.sharedAction;
  } finally {
    // "Save to Files" can move the file instead of copying it.
    if (temporaryFile.exists) temporaryFile.delete();
  }
}

async function exportToPickedDirectory({ name, mimeType, content }: TextFile): Promise<boolean> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    directory.createFile(name, mimeType).write(content);
    return true;
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED') {
      return false;
    }
    throw error;
  }
}

export const deviceSharing: SharingService = {
  async shareText(message) {
    await Share.share({ message });
  },
  // On Android, `Share` sends only text.
  exportFile: Platform.OS === 'ios' ? exportThroughShareSheet : exportToPickedDirectory,
};
