import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { createAsyncMock } from './createAsyncMock';
import { CACHES_DIRECTORY } from './fileSystemModule';

function writeImagePickerCopy(): string {
  const path = join(CACHES_DIRECTORY, `rn_image_picker_lib_temp_${randomUUID()}.jpg`);
  fs.writeFileSync(path, 'original image');
  return pathToFileURL(path).href;
}

function launchImagePicker(_options: object, callback: (response: object) => void): void {
  // Android copies the original a second time while it looks up the original's path.
  writeImagePickerCopy();
  callback({ assets: [{ uri: writeImagePickerCopy() }] });
}

export const imagePickerModule = {
  launchCamera: jest.fn(launchImagePicker),
  launchImageLibrary: jest.fn(launchImagePicker),
};

export const imageResizerModule = {
  createResizedImage: createAsyncMock((uri: string, width: number) => {
    const path = join(CACHES_DIRECTORY, `${randomUUID()}.JPEG`);
    fs.copyFileSync(fileURLToPath(uri), path);
    return { path, uri: pathToFileURL(path).href, width, height: (width * 3) / 4 };
  }),
};

export const documentPickerModule = {
  pick: createAsyncMock(() => [{ uri: 'content://downloads/1', name: 'système.json' }]),

  keepLocalCopy: createAsyncMock(({ files }: { files: { fileName: string }[] }): object[] =>
    files.map(({ fileName }) => {
      const directory = join(CACHES_DIRECTORY, randomUUID());
      fs.mkdirSync(directory);
      fs.writeFileSync(join(directory, fileName), 'document content');
      return { status: 'success', localUri: pathToFileURL(join(directory, fileName)).href };
    }),
  ),
};
