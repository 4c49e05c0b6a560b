import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform, Share } from 'react-native';

import { devicePhotoPicker } from '../photoPicker';
import { deviceSharing } from '../sharing';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const EXPORT_FILE = {
  name: 'kinweek.json',
  mimeType: 'application/json',
  content: '{"name":"Zoë"}',
};

/** Each platform's destination prompt, with the results that its native module returns. */
const destinationPrompt = Platform.select({
  ios: {
    selectDirectory: (directory) =>
      jest.spyOn(Share, 'share').mockImplementation(async ({ url }) => {
        await new File(url).copy(new File(directory, EXPORT_FILE.name));
        return { action: Share.sharedAction };
      }),
    cancelPrompt: () =>
      jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction }),
  },
  android: {
    selectDirectory: (directory) =>
      jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory),
    cancelPrompt: () =>
      jest
        .spyOn(Directory, 'pickDirectoryAsync')
        .mockRejectedValue(Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' })),
  },
});

describe('exportFile', () => {
  test('writes the content to the destination that the user selects', async () => {
    destinationPrompt.selectDirectory(Paths.document);

    const isExported = await deviceSharing.exportFile(EXPORT_FILE);

    expect(isExported).toBe(true);
    expect(await new File(Paths.document, EXPORT_FILE.name).text()).toBe(EXPORT_FILE.content);
  });

  test('returns false and leaves no copy if the user cancels', async () => {
    destinationPrompt.cancelPrompt();

    const isExported = await deviceSharing.exportFile(EXPORT_FILE);

    expect(isExported).toBe(false);
    expect(Paths.cache.list()).toEqual([]);
  });
});

describe('pickPhoto', () => {
  test('returns the selected asset as a file', async () => {
    const { uri } = new File(Paths.document, 'photo.jpg');
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri }] });

    const photo = await devicePhotoPicker.pickPhoto();

    expect(photo).toBeInstanceOf(File);
    expect(photo.uri).toBe(uri);
  });

  test('returns null if the user cancels', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await devicePhotoPicker.pickPhoto()).toBeNull();
  });
});
