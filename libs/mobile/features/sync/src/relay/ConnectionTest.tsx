import { useDeviceServices } from '@covey/mobile/core';
import {
  Button,
  getErrorMessage,
  Notice,
  Stack,
  useAction,
  useAnnouncement,
  type NoticeProps,
} from '@covey/mobile/ui';
import { checkRelayHealth, parseRelayUrl } from '@covey/sync';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import { useState } from 'react';
import { getSyncErrorText } from '../status/syncErrorText';

export function ConnectionTest({ address }: { address: string }): React.JSX.Element {
  const { buildSettings, relayTransport } = useDeviceServices();
  const [result, setResult] = useState<{ address: string; notice: NoticeProps } | null>(null);
  // An error notice announces itself.
  useAnnouncement(result?.notice.kind === 'success' ? result.notice.message : undefined);

  const [testConnection, isTesting] = useAction(async () => {
    setResult(null);
    try {
      const relayUrl = parseRelayUrl(address, buildSettings.isHttpRelayAllowed);
      await checkRelayHealth(relayTransport, relayUrl);
      setResult({ address, notice: { kind: 'success', message: 'The relay is working.' } });
    } catch (error) {
      const message = getErrorMessage(error, getSyncErrorText(error).message);
      setResult({ address, notice: { kind: 'error', message } });
    }
  });

  return (
    <Stack gap="md">
      <Button
        label="Test connection"
        variant="secondary"
        icon={PlugZap}
        isLoading={isTesting}
        onPress={testConnection}
      />
      {result?.address === address && <Notice {...result.notice} />}
    </Stack>
  );
}
