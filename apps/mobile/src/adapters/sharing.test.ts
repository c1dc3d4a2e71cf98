import '@covey/test/native/mockNativeLibraries';
import { setPlatform } from '@covey/test/native/setPlatform';
import { shareModule } from '@covey/test/native/systemModules';
import { sharing } from './sharing';

it('shares the file by its URI', async () => {
  expect(await sharing.shareFile('/temporary/my export.json', 'application/json')).toBe(true);
  expect(shareModule.open).toHaveBeenCalledWith(
    expect.objectContaining({
      urls: ['file:///temporary/my%20export.json'],
      type: 'application/json',
    }),
  );
});

it('resolves to false when the user closes the share sheet', async () => {
  shareModule.open.mockResolvedValueOnce({ success: false, message: '' });

  expect(await sharing.shareFile('/temporary/export.json', 'application/json')).toBe(false);
});

it('resolves to null on Android when the target app sets no result code', async () => {
  setPlatform('android');
  shareModule.open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });

  expect(await sharing.shareFile('/temporary/export.json', 'application/json')).toBeNull();
});
