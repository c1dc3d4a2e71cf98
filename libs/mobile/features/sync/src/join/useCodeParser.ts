import { useDeviceServices } from '@covey/mobile/core';
import { getErrorMessage } from '@covey/mobile/ui';
import { parsePairingCode, type PairingCode } from '@covey/sync';
import { useState } from 'react';

export interface CodeInputProps {
  onCode: (code: PairingCode) => void;
}

export interface CodeParser {
  /** Calls `onCode` if `text` is a pairing code, and sets `errorMessage` otherwise. */
  submitText: (text: string) => void;
  errorMessage: string | undefined;
  clearError: () => void;
}

export function useCodeParser(onCode: CodeInputProps['onCode']): CodeParser {
  const { buildSettings, sodium } = useDeviceServices();
  const [errorMessage, setErrorMessage] = useState<string>();

  const submitText = (text: string): void => {
    try {
      onCode(parsePairingCode(sodium, text, buildSettings.isHttpRelayAllowed));
      setErrorMessage(undefined);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  };

  return { submitText, errorMessage, clearError: () => setErrorMessage(undefined) };
}
