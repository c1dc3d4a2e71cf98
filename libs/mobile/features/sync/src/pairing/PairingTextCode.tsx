import { useDeviceServices } from '@covey/mobile/core';
import { Button, Stack, Text, useShowSnackbar } from '@covey/mobile/ui';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState } from 'react';

export function PairingTextCode({ codeText }: { codeText: string }): React.JSX.Element {
  const { clipboard } = useDeviceServices();
  const showSnackbar = useShowSnackbar();
  const [isCopied, setIsCopied] = useState(false);

  // The code holds the group key, so it must not stay in the clipboard.
  useEffect(() => {
    if (isCopied) return () => clipboard.setText('');
  }, [clipboard, isCopied]);

  const copyCode = (): void => {
    clipboard.setText(codeText);
    setIsCopied(true);
    showSnackbar({ message: 'Code copied. Keep it private.' });
  };

  return (
    <Stack gap="sm">
      <Text aria-hidden variant="caption" tone="textSecondary" align="center" numberOfLines={1}>
        {codeText}
      </Text>
      <Button label="Copy text code" variant="tonal" icon={Copy} onPress={copyCode} />
    </Stack>
  );
}
