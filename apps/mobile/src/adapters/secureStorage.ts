import type { SecretName, SecureStorage } from '@covey/crypto';
import { fromByteArray, toByteArray } from 'base64-js';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

// The library keeps one item per service.
function getServiceName(name: SecretName): string {
  return `app.covey.${name}`;
}

export const secureStorage: SecureStorage = {
  async getSecret(name) {
    const credentials = await getGenericPassword({ service: getServiceName(name) });
    return credentials === false ? null : toByteArray(credentials.password);
  },

  async setSecret(name, secret) {
    const result = await setGenericPassword(name, fromByteArray(secret), {
      service: getServiceName(name),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // Android invalidates a key that needs authentication when the screen lock is removed.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (result === false) throw new Error(`The keychain did not store the secret ${name}`);
  },

  async deleteSecret(name) {
    await resetGenericPassword({ service: getServiceName(name) });
  },
};
