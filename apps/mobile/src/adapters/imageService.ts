import ImageResizer from '@bam.tech/react-native-image-resizer';
import type { ImageFile, ImageService, ImageSource } from '@covey/mobile/core';
import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { convertPathToUri, convertUriToPath, getFileName } from './filePaths';
import { fileSystem } from './fileSystem';

const JPEG_QUALITY = 82;
const PICKER_COPY_PREFIX = 'rn_image_picker_lib_temp_';

async function moveToTemporaryDirectory(path: string): Promise<string> {
  const temporaryPath = `${fileSystem.temporaryDirectory}/${getFileName(path)}`;
  await fileSystem.moveFile(path, temporaryPath);
  return temporaryPath;
}

/** On Android, the picker leaves a second copy of the original, with its GPS data, unreported. */
export async function deleteImagePickerCopies(): Promise<void> {
  for (const { name } of await fileSystem.listFiles(CachesDirectoryPath)) {
    if (name.startsWith(PICKER_COPY_PREFIX)) {
      await fileSystem.deletePath(`${CachesDirectoryPath}/${name}`);
    }
  }
}

async function pickImage(source: ImageSource): Promise<string | null> {
  const { didCancel, errorCode, assets } =
    source === 'camera'
      ? await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' })
      : await launchImageLibrary({ mediaType: 'photo' });
  if (didCancel === true) return null;

  const uri = assets?.[0]?.uri;
  if (uri === undefined) {
    throw new Error(`The ${source} picker returned no image, errorCode ${errorCode ?? 'unset'}`);
  }
  const path = await moveToTemporaryDirectory(convertUriToPath(uri));
  await deleteImagePickerCopies();
  return path;
}

async function reencodeImage(path: string, maxDimension: number): Promise<ImageFile> {
  const rotation = 0;
  // iOS resolves any outputPath inside Documents, so the result is moved afterwards instead.
  const outputPath = null;
  const keepMeta = false;
  const image = await ImageResizer.createResizedImage(
    convertPathToUri(path),
    maxDimension,
    maxDimension,
    'JPEG',
    JPEG_QUALITY,
    rotation,
    outputPath,
    keepMeta,
    { mode: 'contain', onlyScaleDown: true },
  );
  const temporaryPath = await moveToTemporaryDirectory(image.path);
  return { path: temporaryPath, width: image.width, height: image.height };
}

export const imageService: ImageService = { pickImage, reencodeImage };
