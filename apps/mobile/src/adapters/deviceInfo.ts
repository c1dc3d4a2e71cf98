import type { DeviceInfo, LocaleSettings } from '@covey/mobile/core';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { Platform } from 'react-native';
import { version } from '../../package.json';

function getDeviceName(): string {
  if (Platform.OS === 'android') return Platform.constants.Model;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

function getLocaleSettings(): LocaleSettings {
  const [{ languageTag }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageTag,
    uses24HourClock: uses24hourClock ?? false,
    firstWeekday: (firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
  };
}

export function getDeviceInfo(): DeviceInfo {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    deviceName: getDeviceName(),
    appVersion: version,
    getLocaleSettings,
  };
}
