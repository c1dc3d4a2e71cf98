import '@covey/test/native/mockNativeLibraries';
import { hapticsModule } from '@covey/test/native/systemModules';
import { haptics } from './haptics';

it.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
] as const)('plays %s as %s unless the system setting is off', (kind, expectedType) => {
  haptics.playFeedback(kind);

  expect(hapticsModule.trigger).toHaveBeenCalledWith(
    expectedType,
    expect.objectContaining({ ignoreAndroidSystemSettings: false }),
  );
});
