import { useDeviceSetting } from '../settings/useDeviceSetting';
import { useDeviceServices } from './DeviceServicesContext';

/** Returns a function that resolves to whether a sensitive action may go ahead. */
export function useAuthentication(): (prompt: string) => Promise<boolean> {
  const { biometrics } = useDeviceServices();
  const [isAppLockEnabled] = useDeviceSetting('isAppLockEnabled');

  return async (prompt) => {
    if (!isAppLockEnabled) return true;
    const result = await biometrics.authenticateUser(prompt);
    // Removing a phone's passcode needs that passcode, so `unavailable` must not lock the user out.
    return result === 'succeeded' || result === 'unavailable';
  };
}
