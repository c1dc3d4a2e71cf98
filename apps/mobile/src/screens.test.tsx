import '@covey/test/native/mockNativeLibraries';
import { InMemoryEngine } from '@covey/dev/fakes/InMemoryEngine';
import { installSample } from '@covey/dev/preview/installSample';
import type { SampleName } from '@covey/dev/sample-data/saveSample';
import { App } from '@covey/mobile/shell';
import { Database } from '@covey/storage';
import { setPlatform } from '@covey/test/native/setPlatform';
import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Appearance, BackHandler } from 'react-native';
import { createDeviceServices } from './createDeviceServices';

// These tests render the screens with React Native's own components, which the preview replaces.

const ANIMATION_DURATION_MS = 500;
const logError = jest.spyOn(console, 'error');

function finishAnimations() {
  return act(() => jest.advanceTimersByTimeAsync(ANIMATION_DURATION_MS));
}

async function launchApp(sampleName: SampleName) {
  const tables = new Map();
  const services = createDeviceServices();
  services.hasDatabase = async () => tables.size > 0;
  services.openDatabase = async () => new Database(new InMemoryEngine(tables));
  services.components.DatabaseProvider = ({ children }) => children;
  await installSample(services, sampleName);

  await renderAsync(<App services={services} />, {
    unstable_validateStringsRenderedWithinText: true,
  });
  await finishAnimations();
}

async function pressButtons(...labels: string[]) {
  for (const label of labels) {
    await fireEventAsync.press(screen.getAllByText(label).at(-1)!);
    await finishAnimations();
  }
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T14:40:00Z') }));
afterEach(() => jest.useRealTimers());

it.each([
  ['the switch sheet', ['Switch'], 'Add a note'],
  ['a profile and its form', ['Members', 'Atlas', 'Edit'], 'Pronouns'],
  ['Front', ['Front'], 'Patterns'],
  ['Notes', ['More', 'Notes'], 'Notes'],
  ['Habits', ['More', 'Habits'], 'Habits'],
  ['Sleep', ['More', 'Sleep'], 'Log sleep'],
  ['Polls', ['More', 'Polls'], 'Closed'],
  ['Sync', ['More', 'Sync'], 'Enable sync'],
  ['Backup', ['More', 'Backup'], 'Back up now'],
  ['Settings', ['More', 'Settings'], 'App lock'],
])('renders %s without an error', async (_screenName, buttonLabels, expectedText) => {
  await launchApp('extreme');

  await pressButtons(...buttonLabels);

  expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
  expect(logError).not.toHaveBeenCalled();
});

it('renders the messages of a thread without an error', async () => {
  await launchApp('extreme');
  await pressButtons('Chat', 'System');

  // GiftedChat renders its list only after its first layout.
  await fireEventAsync(screen.getByTestId('GC_WRAPPER'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  await finishAnimations();

  expect(screen.getAllByTestId('message')[0]).toBeOnTheScreen();
  expect(logError).not.toHaveBeenCalled();
});

it('applies the chosen theme to native views', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await launchApp('empty');
  await pressButtons('More', 'Settings');

  await fireEventAsync.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

it('announces a field error to the screen reader', async () => {
  await launchApp('empty');

  await pressButtons('Add your first member', 'Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/^Name: /),
  );
});

it.each([
  ['a picker', true, ['Front', 'Add a past session']],
  ['a text input', false, ['Members', 'New member']],
])(
  'with an error on %s, shows the notice above the form: %s',
  async (_fieldKind, isExpected, [tabLabel, buttonLabel]) => {
    await launchApp('minimal');
    await pressButtons('Atlas', tabLabel);
    await fireEventAsync.press(screen.getByLabelText(buttonLabel));

    await pressButtons('Save');

    expect(screen.queryByText(/^Not saved yet/) !== null).toBe(isExpected);
  },
);

it('closes a sheet with the Android back button', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await launchApp('empty');
  await pressButtons('More', 'Settings');
  setPlatform('android');
  await pressButtons('Word for us');

  const [, handleBack] = addBackListener.mock.lastCall!;
  await act(async () => handleBack());
  await finishAnimations();

  expect(screen.queryByText('What do you call yourselves?')).toBeNull();
});
