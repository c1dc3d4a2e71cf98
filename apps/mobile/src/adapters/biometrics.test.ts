import '@covey/test/native/mockNativeLibraries';
import { biometricsModule } from '@covey/test/native/systemModules';
import { biometrics } from './biometrics';

it('prompts with the passcode as a fallback', async () => {
  await biometrics.authenticateUser('Unlock Covey');

  expect(biometricsModule.simplePrompt).toHaveBeenCalledWith(
    expect.objectContaining({ promptMessage: 'Unlock Covey', allowDeviceCredentials: true }),
  );
});

it('resolves to succeeded after a successful prompt', async () => {
  expect(await biometrics.authenticateUser('Unlock')).toBe('succeeded');
});

it('resolves to cancelled when the user closes the prompt', async () => {
  biometricsModule.simplePrompt.mockResolvedValueOnce({
    success: false,
    error: 'User cancellation',
  });

  expect(await biometrics.authenticateUser('Unlock')).toBe('cancelled');
});

it('resolves to failed after a lockout', async () => {
  biometricsModule.simplePrompt.mockRejectedValueOnce(new Error('Too many attempts'));

  expect(await biometrics.authenticateUser('Unlock')).toBe('failed');
});

it('resolves to unavailable when no screen lock is set up', async () => {
  biometricsModule.isSensorAvailable.mockResolvedValueOnce({ available: false });

  expect(await biometrics.authenticateUser('Unlock')).toBe('unavailable');
});
