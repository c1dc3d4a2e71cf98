import '@covey/test/native/mockNativeLibraries';
import { CACHES_DIRECTORY } from '@covey/test/native/fileSystemModule';
import { documentPickerModule } from '@covey/test/native/pickerModules';
import { readdirSync, readFileSync } from 'node:fs';
import { documentPicker } from './documentPicker';

it('resolves to a readable copy and the original name', async () => {
  const document = await documentPicker.pickDocument();

  expect(document!.name).toBe('système.json');
  expect(readFileSync(document!.path, 'utf8')).toBe('document content');
});

it('leaves no copy outside the temporary directory', async () => {
  await documentPicker.pickDocument();

  expect(readdirSync(CACHES_DIRECTORY)).toEqual(['temporary']);
});

it('resolves to null when the user cancels', async () => {
  documentPickerModule.pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickDocument()).toBeNull();
});

it('rejects when the copy fails', async () => {
  documentPickerModule.keepLocalCopy.mockResolvedValueOnce([
    { status: 'error', copyError: 'ENOSPC' },
  ]);

  await expect(documentPicker.pickDocument()).rejects.toThrow('ENOSPC');
});
