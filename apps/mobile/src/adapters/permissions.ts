import type { PermissionName, Permissions } from '@covey/mobile/core';
import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type Permission,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';

function getNativePermission(name: 'camera' | 'microphone'): Permission {
  const { ANDROID, IOS } = PERMISSIONS;
  const nativePermissions =
    Platform.OS === 'ios'
      ? { camera: IOS.CAMERA, microphone: IOS.MICROPHONE }
      : { camera: ANDROID.CAMERA, microphone: ANDROID.RECORD_AUDIO };
  return nativePermissions[name];
}

async function checkNativeStatus(name: PermissionName): Promise<NativeStatus> {
  // On both platforms the photo picker runs in another process and needs no permission.
  if (name === 'photos') return 'granted';
  if (name === 'notifications') return (await checkNotifications()).status;
  return check(getNativePermission(name));
}

async function requestNativeStatus(name: PermissionName): Promise<NativeStatus> {
  if (name === 'photos') return 'granted';
  if (name === 'notifications') return (await requestNotifications(['alert', 'sound'])).status;
  return request(getNativePermission(name));
}

export function createPermissions(): Permissions {
  // Android's check does not tell a refused permission from one that was never requested.
  const requestedNames = new Set<PermissionName>();

  return {
    async getStatus(name) {
      const nativeStatus = await checkNativeStatus(name);
      if (nativeStatus === 'granted') return 'granted';
      // The library's `denied` means that a request may still show a prompt.
      return nativeStatus === 'denied' && !requestedNames.has(name) ? 'undetermined' : 'denied';
    },

    async requestPermission(name) {
      const nativeStatus = await requestNativeStatus(name);
      requestedNames.add(name);
      return nativeStatus === 'granted';
    },

    openSystemSettings: () => openSettings('application'),
  };
}
