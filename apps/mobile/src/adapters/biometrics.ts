import type { Biometrics } from '@covey/mobile/core';
import ReactNativeBiometrics from 'react-native-biometrics';

const authenticator = new ReactNativeBiometrics({ allowDeviceCredentials: true });

export const biometrics: Biometrics = {
  async authenticateUser(prompt) {
    try {
      const { available } = await authenticator.isSensorAvailable();
      if (!available) return 'unavailable';
      const { success } = await authenticator.simplePrompt({ promptMessage: prompt });
      return success ? 'succeeded' : 'cancelled';
    } catch {
      // The library rejects after a lockout and when the system closes the prompt.
      return 'failed';
    }
  },
};
