import { useCallback, useSyncExternalStore } from 'react';
import { createRequiredContext } from '../createRequiredContext';
import type { DeviceSettings, DeviceSettingsStore } from './DeviceSettingsStore';

export const [DeviceSettingsContext, useDeviceSettingsStore] =
  createRequiredContext<DeviceSettingsStore>('DeviceSettingsContext');

export function useDeviceSetting<Name extends keyof DeviceSettings>(
  name: Name,
): [DeviceSettings[Name], (value: DeviceSettings[Name]) => void] {
  const settings = useDeviceSettingsStore();
  const value = useSyncExternalStore(settings.subscribeToChanges, () => settings.getSetting(name));
  const setValue = useCallback(
    (newValue: DeviceSettings[Name]) => settings.setSetting(name, newValue),
    [settings, name],
  );
  return [value, setValue];
}
