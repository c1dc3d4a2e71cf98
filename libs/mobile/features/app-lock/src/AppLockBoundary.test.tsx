import {
  DeviceServicesContext,
  DeviceSettingsContext,
  DeviceSettingsStore,
  useDeviceServices,
  type DeviceServices,
} from '@covey/mobile/core';
import { setPlatform } from '@covey/test/native/setPlatform';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { AppState, BackHandler, Keyboard, Text, type AppStateStatus } from 'react-native';
import { AppLockBoundary } from './AppLockBoundary';

const authenticateUser = jest.fn();
const setContentHidden = jest.fn();
const createPendingPromise = () => new Promise(() => undefined);
const services = {
  biometrics: { authenticateUser },
  documentPicker: { pickDocument: createPendingPromise },
  images: { pickImage: createPendingPromise },
  permissions: { requestPermission: createPendingPromise },
  screenPrivacy: { setContentHidden },
  sharing: { shareFile: createPendingPromise },
} as unknown as DeviceServices;

type ServiceCall = (services: DeviceServices) => unknown;

function Content({ onPress }: { onPress?: ServiceCall }) {
  const trackedServices = useDeviceServices();
  return <Text onPress={() => void onPress?.(trackedServices)}>Private note</Text>;
}

function renderGate(onPress?: ServiceCall) {
  const settings = new DeviceSettingsStore({
    getString: () => JSON.stringify({ isAppLockEnabled: true }),
    setString: jest.fn(),
    clearAll: jest.fn(),
  });
  return renderAsync(
    <DeviceServicesContext value={services}>
      <DeviceSettingsContext value={settings}>
        <AppLockBoundary>
          <Content onPress={onPress} />
        </AppLockBoundary>
      </DeviceSettingsContext>
    </DeviceServicesContext>,
  );
}

async function emitAppStates(...statuses: AppStateStatus[]) {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  for (const status of statuses) await act(async () => listener(status));
}

async function leaveAppAndCancelPrompt() {
  authenticateUser.mockResolvedValue('cancelled');
  await emitAppStates('background', 'active');
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('ios');
  AppState.currentState = 'active';
  authenticateUser.mockResolvedValue('succeeded');
});

it.each(['succeeded', 'unavailable'])('shows the content if the result is %s', async (result) => {
  authenticateUser.mockResolvedValue(result);
  await renderGate();

  expect(screen.getByText('Private note')).toBeVisible();
});

it.each(['cancelled', 'failed'])('mounts no content if the first result is %s', async (result) => {
  authenticateUser.mockResolvedValue(result);
  await renderGate();

  expect(screen.queryByText('Private note', { includeHiddenElements: true })).toBeNull();
});

it('opens the prompt only once the app is active', async () => {
  AppState.currentState = 'background';
  await renderGate();
  expect(authenticateUser).not.toHaveBeenCalled();

  await emitAppStates('active');
  expect(authenticateUser).toHaveBeenCalledTimes(1);
});

it('has the system hide the thumbnail in the app switcher', async () => {
  await renderGate();

  expect(setContentHidden).toHaveBeenLastCalledWith(true);
});

it('keeps the content mounted but invisible after locking again', async () => {
  await renderGate();
  await leaveAppAndCancelPrompt();

  expect(screen.getByText('Private note', { includeHiddenElements: true })).not.toBeVisible();
});

it('hides the content from screen readers while locked', async () => {
  await renderGate();
  await leaveAppAndCancelPrompt();

  expect(screen.queryByText('Private note')).toBeNull();
});

it('dismisses the keyboard on locking', async () => {
  await renderGate();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await leaveAppAndCancelPrompt();

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('consumes the Android back button while locked', async () => {
  setPlatform('android');
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderGate();
  await leaveAppAndCancelPrompt();

  const [, handleBack] = addBackListener.mock.lastCall!;
  expect(handleBack()).toBe(true);
});

it.each<[string, ServiceCall]>([
  ['document picker', ({ documentPicker }) => documentPicker.pickDocument()],
  ['image picker', ({ images }) => images.pickImage('camera')],
  ['permission dialog', ({ permissions }) => permissions.requestPermission('camera')],
  ['share sheet', ({ sharing }) => sharing.shareFile('/backup', 'application/octet-stream')],
])('does not lock when the %s moves the app to the background', async (_name, openSystemUi) => {
  await renderGate(openSystemUi);
  fireEvent.press(screen.getByText('Private note'));
  await leaveAppAndCancelPrompt();

  expect(screen.getByText('Private note')).toBeVisible();
});
