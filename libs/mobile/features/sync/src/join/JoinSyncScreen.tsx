import { ProgressState, Screen, SegmentedControl, useGoBack } from '@covey/mobile/ui';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import { useState } from 'react';
import { SyncErrorState } from '../status/SyncErrorState';
import { CodeScanner } from './CodeScanner';
import { CodeTextForm } from './CodeTextForm';
import { useJoinAttempt } from './useJoinAttempt';

const INPUT_METHODS = [
  { value: 'scan', label: 'Scan' },
  { value: 'text', label: 'Text code' },
] as const;

export function JoinSyncScreen(): React.JSX.Element {
  const goBack = useGoBack();
  const { step, submitCode, retryJoin, returnToInput } = useJoinAttempt();
  const [inputMethod, setInputMethod] = useState<'scan' | 'text'>('scan');
  const isInputShown = step.name === 'input';

  return (
    <Screen
      title="Join existing"
      toolbar={
        isInputShown && (
          <SegmentedControl
            label="How to enter the code"
            options={INPUT_METHODS}
            value={inputMethod}
            onChange={setInputMethod}
          />
        )
      }
    >
      {isInputShown && inputMethod === 'scan' && (
        <CodeScanner onCode={submitCode} onUseText={() => setInputMethod('text')} />
      )}
      {isInputShown && inputMethod === 'text' && <CodeTextForm onCode={submitCode} />}
      {step.name === 'joining' && (
        <ProgressState
          icon={KeyRound}
          sideIcons={[Smartphone, Tablet]}
          title="Pairing"
          message="Keep the code open on your other device."
          fraction={null}
          secondaryAction={{ label: 'Cancel', onPress: goBack }}
        />
      )}
      {step.name === 'failed' && (
        <SyncErrorState
          errorText={step.errorText}
          onRetry={() => retryJoin(step.code)}
          secondaryAction={{ label: 'Use another code', onPress: returnToInput }}
        />
      )}
    </Screen>
  );
}
