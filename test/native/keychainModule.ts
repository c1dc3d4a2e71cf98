import { createAsyncMock } from './createAsyncMock';

interface KeychainOptions {
  service: string;
}

export const keychainItems = new Map<string, { username: string; password: string }>();

export const keychainModule = {
  getGenericPasswordForOptions: createAsyncMock(
    ({ service }: KeychainOptions) => keychainItems.get(service) ?? false,
  ),

  setGenericPasswordForOptions: createAsyncMock(
    ({ service }: KeychainOptions, username: string, password: string) => {
      keychainItems.set(service, { username, password });
      return { service, storage: 'keychain' };
    },
  ),

  resetGenericPasswordForOptions: createAsyncMock(({ service }: KeychainOptions) => {
    keychainItems.delete(service);
    return true;
  }),
};
