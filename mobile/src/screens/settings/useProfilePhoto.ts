import { ApiError } from '../../api/errors';
import { getErrorMessage } from '../../api/getErrorMessage';
import { uploadPhoto } from '../../api/photos';
import { unwrapResponse } from '../../api/unwrapResponse';
import { useServerAction } from '../../hooks/useServerAction';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
const TOO_LARGE_MESSAGE = 'That photo is too large. Choose one under 5 MB and 50 megapixels.';
const UNREADABLE_MESSAGE = 'That photo can’t be read. Please choose another.';

interface ProfilePhoto {
  choosePhoto: () => Promise<void>;
  removePhoto: () => Promise<void>;
  isPending: boolean;
}

function describeUploadError(error: unknown): string {
  const code = error instanceof ApiError ? error.code : undefined;
  if (code === 'payload_too_large') return TOO_LARGE_MESSAGE;
  return code === 'validation_failed' ? UNREADABLE_MESSAGE : getErrorMessage(error);
}

export function useProfilePhoto(): ProfilePhoto {
  const { photoPicker } = useServices();
  const showToast = useToast();
  const { runAction, isPending } = useServerAction(describeUploadError);

  async function choosePhoto(): Promise<void> {
    const photo = await photoPicker.pickPhoto().catch(() => {
      showToast({ message: UNREADABLE_MESSAGE, tone: 'error' });
      return null;
    });
    if (!photo) return;
    if (photo.size > MAX_PHOTO_BYTES) {
      showToast({ message: TOO_LARGE_MESSAGE, tone: 'error' });
      return;
    }
    await runAction(({ api }) => uploadPhoto(api, photo));
  }

  async function removePhoto(): Promise<void> {
    await runAction(({ api }) => unwrapResponse(api.DELETE('/me/photo')));
  }

  return { choosePhoto, removePhoto, isPending };
}
