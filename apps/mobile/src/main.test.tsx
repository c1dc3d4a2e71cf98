import '@covey/test/native/mockNativeLibraries';
import { FakeRealm } from '@covey/test/native/FakeRealm';
import { keychainItems, keychainModule } from '@covey/test/native/keychainModule';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('./main');
// Both native projects start the component that is registered as "main".
const [, getPhoneApp] = registerComponent.mock.calls.findLast(([name]) => name === 'main')!;
const PhoneApp = getPhoneApp();

const STARTUP_OPTIONS = { timeout: 15_000 };

function findOnboardingButton() {
  return screen.findByRole('button', { name: 'Get started' }, STARTUP_OPTIONS);
}

it('reaches onboarding on a fresh install', async () => {
  render(<PhoneApp />);

  expect(await findOnboardingButton()).toBeOnTheScreen();
});

it('encrypts the database with the 64-byte key that the keychain holds', async () => {
  render(<PhoneApp />);
  await findOnboardingButton();

  const encryptionKey = Buffer.from(FakeRealm.open.mock.calls[0]![0].encryptionKey);
  expect(encryptionKey).toHaveLength(64);
  expect(encryptionKey.toString('base64')).toBe(
    keychainItems.get('app.covey.databaseKey')!.password,
  );
});

it('shows the recovery screen when a later launch cannot read the keychain', async () => {
  render(<PhoneApp />);
  await findOnboardingButton();
  screen.unmount();

  keychainModule.getGenericPasswordForOptions.mockRejectedValueOnce(new Error('Keystore error'));
  render(<PhoneApp />);

  expect(
    await screen.findByText('Covey can’t unlock your data', {}, STARTUP_OPTIONS),
  ).toBeOnTheScreen();
});
