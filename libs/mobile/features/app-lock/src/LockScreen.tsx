import { useDeviceServices } from '@covey/mobile/core';
import { Button, Notice, Stack, Text, useAndroidBackHandler } from '@covey/mobile/ui';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import type { LockEvent } from './lockPolicy';
import { LockOverlay } from './LockOverlay';

interface LockScreenProps {
  shouldOpenPrompt: boolean;
  onEvent: (event: LockEvent) => void;
}

/** Also closes a keyboard that opens later, as it does if a reminder opens a note behind the lock. */
function useDismissedKeyboard(): void {
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);
}

export function LockScreen({ shouldOpenPrompt, onEvent }: LockScreenProps): React.JSX.Element {
  const { biometrics } = useDeviceServices();
  const isPromptOpenRef = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);

  const openPrompt = (): void => {
    onEvent({ type: 'promptOpened' });
    if (isPromptOpenRef.current) return;
    isPromptOpenRef.current = true;

    void biometrics.authenticateUser('Unlock Covey').then((result) => {
      isPromptOpenRef.current = false;
      setHasFailed(result === 'failed');
      // Removing a phone's passcode needs that passcode, so `unavailable` must not lock the user out.
      if (result === 'succeeded' || result === 'unavailable') {
        onEvent({ type: 'unlocked', now: Date.now() });
      }
    });
  };
  const openDuePrompt = useEffectEvent(openPrompt);

  useEffect(() => {
    if (shouldOpenPrompt) openDuePrompt();
  }, [shouldOpenPrompt]);
  useDismissedKeyboard();
  useAndroidBackHandler(() => BackHandler.exitApp());

  return (
    <LockOverlay
      footer={
        <>
          {hasFailed && (
            <Notice
              kind="error"
              message="That didn’t unlock it. Try again, or lock and unlock your phone first."
            />
          )}
          <Button label="Unlock" icon={LockOpen} onPress={openPrompt} />
        </>
      }
    >
      <Stack gap="sm">
        <Text role="heading" variant="headline" align="center">
          Covey is locked
        </Text>
        <Text tone="textSecondary" align="center">
          Unlock it the same way you unlock this phone. There’s no separate password to remember.
        </Text>
      </Stack>
    </LockOverlay>
  );
}
