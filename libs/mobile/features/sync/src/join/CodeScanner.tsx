import { useDeviceServices } from '@covey/mobile/core';
import {
  accentColors,
  EmptyState,
  fixedColors,
  Notice,
  PERMISSION_EXPLANATIONS,
  radius,
  ScrollContent,
  Text,
  usePermission,
} from '@covey/mobile/ui';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCodeParser, type CodeInputProps } from './useCodeParser';

const SCAN_INSTRUCTIONS = 'On the other device, open Sync and choose Pair another device.';

function Viewfinder({
  onCode,
  onError,
}: CodeInputProps & { onError: () => void }): React.JSX.Element {
  const { QrScanner } = useDeviceServices().components;
  const { submitText, errorMessage } = useCodeParser(onCode);

  return (
    <ScrollContent gap="lg">
      <View style={styles.camera}>
        <QrScanner onScan={submitText} onError={onError} />
        <View style={styles.target} />
      </View>
      <Text variant="bodySmall" tone="textSecondary" align="center">
        {SCAN_INSTRUCTIONS} Then point this camera at its code.
      </Text>
      {errorMessage !== undefined && <Notice kind="error" message={errorMessage} />}
    </ScrollContent>
  );
}

export function CodeScanner({
  onCode,
  onUseText,
}: CodeInputProps & { onUseText: () => void }): React.JSX.Element | null {
  const { permissions } = useDeviceServices();
  const { status, requestPermission } = usePermission('camera');
  const [isCameraUnavailable, setIsCameraUnavailable] = useState(false);
  const textAction = { label: 'Use the text code', onPress: onUseText };

  if (isCameraUnavailable) {
    return (
      <EmptyState
        icon={CameraOff}
        color={accentColors.amber}
        title="Camera unavailable"
        message="Covey couldn’t start a camera on this device. The text code works just as well."
        action={textAction}
      />
    );
  }
  switch (status) {
    case null:
      return null;
    case 'granted':
      return <Viewfinder onCode={onCode} onError={() => setIsCameraUnavailable(true)} />;
    case 'undetermined':
      return (
        <EmptyState
          icon={ScanLine}
          title="Scan the pairing code"
          message={SCAN_INSTRUCTIONS}
          action={{ label: 'Open camera', onPress: requestPermission }}
        />
      );
    case 'denied':
      return (
        <EmptyState
          {...PERMISSION_EXPLANATIONS.camera}
          icon={CameraOff}
          color={accentColors.amber}
          action={{ label: 'Open settings', onPress: () => permissions.openSystemSettings() }}
          secondaryAction={textAction}
        />
      );
  }
}

const styles = StyleSheet.create({
  camera: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    maxHeight: 420,
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: fixedColors.navy,
  },
  target: {
    position: 'absolute',
    inset: '14%',
    pointerEvents: 'none',
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: fixedColors.white,
  },
});
