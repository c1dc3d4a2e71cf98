import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onInterruption` when the app leaves the foreground or the user leaves this screen. */
export function useInterruptionEffect(onInterruption: () => void): void {
  const isFocused = useIsFocused();
  const handleInterruption = useEffectEvent(onInterruption);

  useEffect(() => {
    if (!isFocused) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') handleInterruption();
    });
    return () => {
      subscription.remove();
      handleInterruption();
    };
  }, [isFocused]);
}
