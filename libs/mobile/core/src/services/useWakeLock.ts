import { useEffect } from 'react';
import { useDeviceServices } from './DeviceServicesContext';

/** Keeps the screen on while the component is mounted, since the screen timeout suspends the app. */
export function useWakeLock(): void {
  const { display } = useDeviceServices();
  useEffect(() => display.acquireWakeLock(), [display]);
}
