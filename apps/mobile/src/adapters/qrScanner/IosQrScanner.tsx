import type { QrScannerProps } from '@covey/mobile/core';
import { StyleSheet } from 'react-native';
import {
  Camera,
  isScannedCode,
  useObjectOutput,
  type ScannedObject,
  type ScannedObjectType,
} from 'react-native-vision-camera';

// useObjectOutput reconfigures the camera whenever this array's identity changes.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

export function IosQrScanner({ onScan, onError }: QrScannerProps): React.JSX.Element {
  const reportCodes = (objects: ScannedObject[]): void => {
    for (const { value } of objects.filter(isScannedCode)) {
      if (value !== undefined) onScan(value);
    }
  };
  const objectOutput = useObjectOutput({ types: OBJECT_TYPES, onObjectsScanned: reportCodes });

  return (
    <Camera
      device="back"
      isActive
      outputs={[objectOutput]}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
