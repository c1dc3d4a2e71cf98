import { formatList, useWakeLock } from '@covey/mobile/core';
import {
  ModalHeader,
  Notice,
  Row,
  Screen,
  ScrollContent,
  Spinner,
  Stack,
  Text,
  useGoBack,
} from '@covey/mobile/ui';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { SyncErrorState } from '../status/SyncErrorState';
import { PairingQrCode } from './PairingQrCode';
import { PairingTextCode } from './PairingTextCode';
import { useInvitation } from './useInvitation';

function WaitingIndicator({ codeText }: { codeText: string | null }): React.JSX.Element {
  return (
    <Row gap="sm" justify="center">
      {codeText !== null && <Spinner size={16} />}
      <Text variant="bodySmall" tone="textSecondary">
        {codeText === null ? 'Creating a code' : 'Waiting for your other device'}
      </Text>
    </Row>
  );
}

export function PairDeviceScreen(): React.JSX.Element {
  const goBack = useGoBack();
  const { codeText, pairedDeviceNames, errorText, retryInvitation } = useInvitation();
  const hasPaired = pairedDeviceNames.length > 0;
  const header = <ModalHeader confirmAction={{ label: 'Done', onPress: goBack }} />;
  useWakeLock();

  if (errorText !== null) {
    return (
      <Screen header={header}>
        <SyncErrorState errorText={errorText} onRetry={retryInvitation} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      toolbar={
        hasPaired && (
          <Notice kind="success" message={`Paired with ${formatList(pairedDeviceNames)}.`} />
        )
      }
      footer={codeText !== null && <PairingTextCode codeText={codeText} />}
    >
      <ScrollContent gap="lg">
        <Stack gap="xs">
          <Text role="heading" variant="headline" align="center">
            Pair another device
          </Text>
          <Text variant="bodySmall" tone="textSecondary" align="center">
            On the other device, open Sync, choose Join{'\u00a0'}existing and scan this code. Keep
            it private.
          </Text>
        </Stack>
        <PairingQrCode codeText={codeText} />
        {!hasPaired && <WaitingIndicator codeText={codeText} />}
        <Notice
          kind="warning"
          icon={ShieldAlert}
          message="This code holds the key to your data, so never share it. It can pair devices until you close this screen."
        />
      </ScrollContent>
    </Screen>
  );
}
