import { listPhonePackages } from './phonePackages';
import { isTrackingPackage } from './trackingPackages';

it('finds no analytics, advertising or crash-reporting package in the phone app', () => {
  const packageNames = listPhonePackages().map(({ name }) => name);

  expect(packageNames.filter(isTrackingPackage)).toEqual([]);
});

it.each([
  '@react-native-firebase/app',
  '@segment/analytics-react-native',
  '@sentry/core',
  'posthog-react-native',
  'react-native-google-mobile-ads',
  'react-native-vision-camera-barcode-scanner',
])('recognizes %s', (name) => {
  expect(isTrackingPackage(name)).toBe(true);
});
