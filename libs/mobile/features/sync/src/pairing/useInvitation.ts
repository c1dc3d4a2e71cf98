import { useDeviceServices } from '@covey/mobile/core';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getSyncErrorText, type SyncErrorText } from '../status/syncErrorText';
import { useSyncService } from '../SyncProvider';

export interface Invitation {
  /** Null until the relay is ready for a joining device. */
  codeText: string | null;
  pairedDeviceNames: string[];
  errorText: SyncErrorText | null;
  retryInvitation: () => void;
}

/** Pairs devices for as long as the calling component is mounted. */
export function useInvitation(): Invitation {
  const service = useSyncService();
  const { haptics } = useDeviceServices();
  const [attemptCount, setAttemptCount] = useState(1);
  const [codeText, setCodeText] = useState<string | null>(null);
  const [pairedDeviceNames, setPairedDeviceNames] = useState<string[]>([]);
  const [errorText, setErrorText] = useState<SyncErrorText | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const onDeviceGranted = (deviceName: string): void => {
      haptics.playFeedback('success');
      AccessibilityInfo.announceForAccessibility(`Paired with ${deviceName}`);
      setPairedDeviceNames((names) => [...names, deviceName]);
    };
    service
      .hostInvitation({ onCodeReady: setCodeText, onDeviceGranted }, controller.signal)
      .catch((error: unknown) => {
        if (!controller.signal.aborted) setErrorText(getSyncErrorText(error));
      });
    return () => controller.abort();
  }, [service, haptics, attemptCount]);

  const retryInvitation = (): void => {
    setCodeText(null);
    setErrorText(null);
    setAttemptCount(attemptCount + 1);
  };

  return { codeText, pairedDeviceNames, errorText, retryInvitation };
}
