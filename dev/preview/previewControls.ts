import type { PreviewControls } from './previewTypes';

export const DEVICE_NAME = new URLSearchParams(location.search).get('device') ?? 'Phone';
export const DEVICE_STORAGE_PREFIX = `covey/devices/${DEVICE_NAME}`;

const STORAGE_KEY = `${DEVICE_STORAGE_PREFIX}/controls`;

const DEFAULT_CONTROLS: PreviewControls = {
  isOffline: false,
  arePermissionsDenied: false,
  isDatabaseKeyUnreadable: false,
  areSyncKeysUnreadable: false,
  areWritesFailing: false,
  authenticationResult: 'succeeded',
};

export function getControls(): PreviewControls {
  const storedControls = JSON.parse(
    localStorage.getItem(STORAGE_KEY) ?? '{}',
  ) as Partial<PreviewControls>;
  return { ...DEFAULT_CONTROLS, ...storedControls };
}

export function setControls(changes: Partial<PreviewControls>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...getControls(), ...changes }));
  // The browser sends this event only to the other windows.
  dispatchEvent(new Event('storage'));
}

export function subscribeToControls(listener: () => void): () => void {
  addEventListener('storage', listener);
  return () => removeEventListener('storage', listener);
}
