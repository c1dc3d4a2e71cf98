import { MAX_IMAGE_DIMENSION } from '@covey/domain';
import { useAppSession, useDeviceServices, type ImageSource } from '@covey/mobile/core';
import { useEnsurePermission } from './usePermission';

export interface PickedImage {
  attachmentName: string;
  aspectRatio: number;
}

/**
 * Returns a function that stores a photo as an attachment, downscaled and without location data. It
 * resolves to null if the user cancels or denies the permission.
 */
export function useImagePicker(): (source: ImageSource) => Promise<PickedImage | null> {
  const { images, files } = useDeviceServices();
  const { attachments } = useAppSession();
  const ensurePermission = useEnsurePermission();

  return async (source) => {
    if (!(await ensurePermission(source === 'camera' ? 'camera' : 'photos'))) return null;
    const originalPath = await images.pickImage(source);
    if (originalPath === null) return null;
    try {
      const { path, width, height } = await images.reencodeImage(originalPath, MAX_IMAGE_DIMENSION);
      return {
        attachmentName: await attachments.addFile(path, 'jpg'),
        aspectRatio: width / height,
      };
    } finally {
      await files.deletePath(originalPath);
    }
  };
}
