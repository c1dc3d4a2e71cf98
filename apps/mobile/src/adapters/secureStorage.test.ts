import '@covey/test/native/mockNativeLibraries';
import { keychainModule } from '@covey/test/native/keychainModule';
import { secureStorage } from './secureStorage';

it('stores each secret separately', async () => {
  await secureStorage.setSecret('databaseKey', Uint8Array.of(0, 255));
  await secureStorage.setSecret('groupKey', Uint8Array.of(1));

  expect(await secureStorage.getSecret('databaseKey')).toEqual(Uint8Array.of(0, 255));
});

it('keeps a secret on this device and independent of the screen lock', async () => {
  await secureStorage.setSecret('databaseKey', Uint8Array.of(1));

  expect(keychainModule.setGenericPasswordForOptions.mock.calls[0]![0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('resolves to null for a deleted secret', async () => {
  await secureStorage.setSecret('groupKey', Uint8Array.of(1));
  await secureStorage.deleteSecret('groupKey');

  expect(await secureStorage.getSecret('groupKey')).toBeNull();
});

it('rejects, instead of resolving to null, when the keychain cannot be read', async () => {
  keychainModule.getGenericPasswordForOptions.mockRejectedValueOnce(new Error('Keystore error'));

  await expect(secureStorage.getSecret('databaseKey')).rejects.toThrow('Keystore error');
});
