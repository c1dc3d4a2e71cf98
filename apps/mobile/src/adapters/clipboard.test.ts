import '@covey/test/native/mockNativeLibraries';
import { clipboard } from './clipboard';

it('reads the text that it copied', async () => {
  clipboard.setText('pairing code');

  expect(await clipboard.getText()).toBe('pairing code');
});
