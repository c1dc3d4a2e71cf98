import type { QrScannerProps } from '@covey/mobile/core';
import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, type CameraRef } from 'react-native-vision-camera';
import { scanSnapshot } from './scanSnapshot';

const SCAN_INTERVAL_MS = 250;

async function scanPreview(camera: CameraRef | null): Promise<string | null> {
  try {
    return camera === null ? null : await scanSnapshot(await camera.takeSnapshot());
  } catch {
    // takeSnapshot throws whenever the preview has no frame, as it does while the camera starts.
    return null;
  }
}

/** Decodes snapshots of the preview, because the library's Android scanner links Google ML Kit. */
export function AndroidQrScanner({ onScan, onError }: QrScannerProps): React.JSX.Element {
  const cameraRef = useRef<CameraRef>(null);
  const reportCode = useEffectEvent(onScan);

  useEffect(() => {
    let isMounted = true;

    function scheduleScan(): void {
      setTimeout(() => void runScan(), SCAN_INTERVAL_MS);
    }

    async function runScan(): Promise<void> {
      const text = await scanPreview(cameraRef.current);
      if (!isMounted) return;
      if (text !== null) reportCode(text);
      scheduleScan();
    }

    scheduleScan();
    return () => {
      isMounted = false;
    };
  }, []);

  return (
    <Camera
      ref={cameraRef}
      device="back"
      isActive
      // The default SurfaceView ignores the clipping and opacity of its ancestors.
      implementationMode="compatible"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
