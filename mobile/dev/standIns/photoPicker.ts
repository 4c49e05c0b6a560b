import type { PhotoPickerService } from '../../src/services/photoPicker';
import { pickBrowserFile } from './pickBrowserFile';

export const browserPhotoPicker: PhotoPickerService = {
  pickPhoto: () => pickBrowserFile('image/*'),
};
