import {
  useAppNavigation,
  useAuthentication,
  useFinishSetupFlow,
  useRecordStore,
} from '@covey/mobile/core';
import { useAction, useConfirmation, useGoBack } from '@covey/mobile/ui';
import { hasContentToMerge } from '@covey/storage';
import type { PairingCode } from '@covey/sync';
import { useEffect, useRef, useState } from 'react';
import { formatRelayAddress } from '../relay/formatRelayAddress';
import { getSyncErrorText, type SyncErrorText } from '../status/syncErrorText';
import { useSyncService } from '../SyncProvider';

export type JoinStep =
  { name: 'input' | 'joining' } | { name: 'failed'; errorText: SyncErrorText; code: PairingCode };

export interface JoinAttempt {
  step: JoinStep;
  /** Asks first if this device has content that the group would receive. */
  submitCode: (code: PairingCode) => void;
  retryJoin: (code: PairingCode) => void;
  returnToInput: () => void;
}

/** Unmounting cancels a join that has not been granted yet. */
export function useJoinAttempt(): JoinAttempt {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const store = useRecordStore();
  const service = useSyncService();
  const authenticateUser = useAuthentication();
  const requestConfirmation = useConfirmation();
  const finishSetupFlow = useFinishSetupFlow();
  const [step, setStep] = useState<JoinStep>({ name: 'input' });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const confirmMerge = async ({ relayUrl }: PairingCode): Promise<boolean> => {
    const isConfirmed = await requestConfirmation({
      title: 'Combine both devices?',
      message: `Everything on this device goes to the other one through ${formatRelayAddress(relayUrl)}, and everything there comes here. The other device’s system name stays. Only use a code from your own device.`,
      confirmLabel: 'Combine and join',
    });
    return isConfirmed && authenticateUser('Join another device');
  };

  const joinGroup = async (code: PairingCode): Promise<void> => {
    controllerRef.current = new AbortController();
    setStep({ name: 'joining' });
    try {
      await service.joinGroup(code, controllerRef.current.signal);
    } catch (error) {
      setStep({ name: 'failed', errorText: getSyncErrorText(error), code });
      return;
    }
    // Onboarding ends before the download, or a restart would ask for a system name again.
    finishSetupFlow();
    navigation.navigate('FirstSync');
  };

  const [retryJoin] = useAction(joinGroup);
  const [submitCode] = useAction(async (code: PairingCode) => {
    if (!hasContentToMerge(store) || (await confirmMerge(code))) await joinGroup(code);
    // Otherwise a camera that still points at the code would ask again at once.
    else goBack();
  });

  return { step, submitCode, retryJoin, returnToInput: () => setStep({ name: 'input' }) };
}
