import type { DocumentPicker, ImageService, PickedDocument, Sharing } from '@covey/mobile/core';
import type { InMemoryFileSystem } from '../../fakes/InMemoryFileSystem';

async function saveTemporaryFile(files: InMemoryFileSystem, blob: Blob): Promise<string> {
  const path = `${files.temporaryDirectory}/${crypto.randomUUID()}`;
  await files.writeBytes(path, 0, new Uint8Array(await blob.arrayBuffer()));
  return path;
}

async function readBlob(files: InMemoryFileSystem, path: string, type?: string): Promise<Blob> {
  return new Blob([(await files.requireFile(path)).bytes], { type });
}

async function pickFile(files: InMemoryFileSystem, accept: string): Promise<PickedDocument | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  return file === undefined
    ? null
    : { name: file.name, path: await saveTemporaryFile(files, file) };
}

export function createDocumentPicker(files: InMemoryFileSystem): DocumentPicker {
  return { pickDocument: () => pickFile(files, '') };
}

export function createImageService(files: InMemoryFileSystem): ImageService {
  return {
    pickImage: async () => (await pickFile(files, 'image/*'))?.path ?? null,
    async reencodeImage(path, maxDimension) {
      const bitmap = await createImageBitmap(await readBlob(files, path));
      const scale = Math.min(1, maxDimension / Math.max(bitmap.width, bitmap.height));
      const width = Math.round(bitmap.width * scale);
      const height = Math.round(bitmap.height * scale);
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' });
      return { path: await saveTemporaryFile(files, jpeg), width, height };
    },
  };
}

/** Sharing a file downloads it. */
export function createSharing(files: InMemoryFileSystem): Sharing {
  return {
    async shareFile(path, mimeType) {
      const href = URL.createObjectURL(await readBlob(files, path, mimeType));
      Object.assign(document.createElement('a'), {
        href,
        download: path.split('/').at(-1),
      }).click();
      return true;
    },
  };
}
