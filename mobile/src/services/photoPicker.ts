import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

export interface PhotoPickerService {
  /** Returns the selected photo as a part for a multipart upload, or null if the user cancels. */
  pickPhoto(): Promise<Blob | null>;
}

const JPEG_QUALITY = 0.5;

export const devicePhotoPicker: PhotoPickerService = {
  async pickPhoto() {
    // The system picker needs no permission. With `allowsEditing`, iOS also converts HEIC to JPEG.
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsEditing: true,
      aspect: [1, 1],
      quality: JPEG_QUALITY,
    });
    const asset = result.assets?.[0];
    return asset ? new File(asset.uri) : null;
  },
};
