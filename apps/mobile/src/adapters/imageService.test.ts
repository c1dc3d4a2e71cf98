import '@covey/test/native/mockNativeLibraries';
import { CACHES_DIRECTORY } from '@covey/test/native/fileSystemModule';
import { imagePickerModule, imageResizerModule } from '@covey/test/native/pickerModules';
import { readdirSync, readFileSync } from 'node:fs';
import { imageService } from './imageService';

it.each([
  ['camera', 'launchCamera'],
  ['library', 'launchImageLibrary'],
] as const)('resolves to a readable copy of the %s image', async (source, expectedMethod) => {
  const path = await imageService.pickImage(source);

  expect(imagePickerModule[expectedMethod]).toHaveBeenCalledTimes(1);
  expect(readFileSync(path!, 'utf8')).toBe('original image');
});

it('resolves to null when the user cancels', async () => {
  imagePickerModule.launchImageLibrary.mockImplementationOnce((_options, callback) =>
    callback({ didCancel: true }),
  );

  expect(await imageService.pickImage('library')).toBeNull();
});

it('rejects when the picker reports an error code', async () => {
  imagePickerModule.launchCamera.mockImplementationOnce((_options, callback) =>
    callback({ errorCode: 'camera_unavailable' }),
  );

  await expect(imageService.pickImage('camera')).rejects.toThrow('camera_unavailable');
});

it('re-encodes as a JPEG without metadata and without scaling up', async () => {
  await imageService.reencodeImage((await imageService.pickImage('library'))!, 1600);

  const nativeArguments: unknown[] = imageResizerModule.createResizedImage.mock.calls[0]!;
  const [, width, height, format, , mode, onlyScaleDown, , , keepMeta] = nativeArguments;
  expect({ width, height, format, mode, onlyScaleDown, keepMeta }).toEqual({
    width: 1600,
    height: 1600,
    format: 'JPEG',
    mode: 'contain',
    onlyScaleDown: true,
    keepMeta: false,
  });
});

it('leaves no image outside the temporary directory', async () => {
  await imageService.reencodeImage((await imageService.pickImage('library'))!, 1600);

  expect(readdirSync(CACHES_DIRECTORY)).toEqual(['temporary']);
});
