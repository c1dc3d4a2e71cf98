import type { ImageEncoder } from '@covey/importers';
import type { FileSystem } from '@covey/storage';

/** PNG, JPEG, GIF and WebP, in hexadecimal. */
const IMAGE_SIGNATURE_PATTERN = /^(89504e47|ffd8ff|47494638|52494646)/;

/** Node has no image codec. This checks a file's signature and copies the file. */
export function createFakeImageEncoder(files: FileSystem): ImageEncoder {
  return {
    async reencodeImage(path, maxDimension) {
      const bytes = await files.readBytes(path, 0, (await files.getFileSize(path)) ?? 0);
      if (!IMAGE_SIGNATURE_PATTERN.test(Buffer.from(bytes.subarray(0, 4)).toString('hex'))) {
        throw new Error(`The file at path ${path} is not an image`);
      }
      const outputPath = `${path}.jpg`;
      await files.writeBytes(outputPath, 0, bytes);
      return { path: outputPath, width: maxDimension, height: maxDimension };
    },
  };
}
