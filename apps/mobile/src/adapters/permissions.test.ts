import '@covey/test/native/mockNativeLibraries';
import { setPlatform } from '@covey/test/native/setPlatform';
import { permissionsModule } from '@covey/test/native/systemModules';
import { createPermissions } from './permissions';

it.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('maps the native status %s to %s', async (nativeStatus, expectedStatus) => {
  permissionsModule.check.mockResolvedValueOnce(nativeStatus);

  expect(await createPermissions().getStatus('camera')).toBe(expectedStatus);
});

it('reports a refused permission as denied on Android, whose check cannot tell', async () => {
  setPlatform('android');
  permissionsModule.request.mockResolvedValueOnce('denied');
  const permissions = createPermissions();

  expect(await permissions.requestPermission('microphone')).toBe(false);
  expect(await permissions.getStatus('microphone')).toBe('denied');
});

it('requests the native permission that matches the name', async () => {
  await createPermissions().requestPermission('microphone');

  expect(permissionsModule.request).toHaveBeenCalledWith('ios.permission.MICROPHONE');
});

it('requests alerts and sounds for notifications', async () => {
  await createPermissions().requestPermission('notifications');

  expect(permissionsModule.requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
});

it('grants photos without asking for access to the library', async () => {
  expect(await createPermissions().requestPermission('photos')).toBe(true);
  expect(permissionsModule.request).not.toHaveBeenCalled();
});
