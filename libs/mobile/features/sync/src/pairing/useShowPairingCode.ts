import { useAppNavigation, useAuthentication } from '@covey/mobile/core';

export const PAIRING_AUTHENTICATION_PROMPT = 'Show the pairing code';

/** Returns a function that opens the pairing screen, after authentication if app lock is on. */
export function useShowPairingCode(): () => Promise<void> {
  const navigation = useAppNavigation();
  const authenticateUser = useAuthentication();

  return async () => {
    if (navigation.isFocused() && (await authenticateUser(PAIRING_AUTHENTICATION_PROMPT))) {
      navigation.navigate('PairDevice');
    }
  };
}
