import {
  useDeviceServices,
  useForegroundEffect,
  type PermissionName,
  type PermissionStatus,
} from '@covey/mobile/core';
import { useCallback, useEffect, useState } from 'react';
import { useConfirmation } from '../sheets/useConfirmation';

export const PERMISSION_EXPLANATIONS: Record<PermissionName, { title: string; message: string }> = {
  camera: {
    title: 'Camera access is off',
    message:
      'Covey uses the camera only to take a photo or scan a pairing code. You can allow it in your phone’s settings.',
  },
  microphone: {
    title: 'Microphone access is off',
    message:
      'Covey uses the microphone only while you record a voice message. You can allow it in your phone’s settings.',
  },
  notifications: {
    title: 'Notifications are off',
    message:
      'Covey uses notifications only for the reminders you set. You can allow them in your phone’s settings.',
  },
  photos: {
    title: 'Photo access is off',
    message: 'Covey sees only the photos you pick. You can allow access in your phone’s settings.',
  },
};

/** Returns a function that asks for a permission and, if it is denied, explains it and links to settings. */
export function useEnsurePermission(): (name: PermissionName) => Promise<boolean> {
  const { permissions } = useDeviceServices();
  const requestConfirmation = useConfirmation();

  return async (name) => {
    if (await permissions.requestPermission(name)) return true;
    const labels = { confirmLabel: 'Open settings', cancelLabel: 'Not now' };
    if (await requestConfirmation({ ...PERMISSION_EXPLANATIONS[name], ...labels })) {
      await permissions.openSystemSettings();
    }
    return false;
  };
}

export interface PermissionState {
  /** Null until it is first read. It is read again when the app returns from the system settings. */
  status: PermissionStatus | null;
  requestPermission: () => Promise<void>;
}

export function usePermission(name: PermissionName): PermissionState {
  const { permissions } = useDeviceServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const refreshStatus = useCallback(() => {
    permissions.getStatus(name).then(setStatus, () => setStatus('undetermined'));
  }, [permissions, name]);
  const requestPermission = useCallback(async () => {
    setStatus((await permissions.requestPermission(name)) ? 'granted' : 'denied');
  }, [permissions, name]);

  useEffect(refreshStatus, [refreshStatus]);
  useForegroundEffect(refreshStatus);
  return { status, requestPermission };
}
