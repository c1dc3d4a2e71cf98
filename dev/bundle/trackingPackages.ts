const ANALYTICS_TERMS = [
  'analytics',
  'amplitude',
  'applicationinsights',
  'aptabase',
  'clarity',
  'clevertap',
  'countly',
  'expo-insights',
  'expo-observe',
  'firebase',
  'fullstory',
  'heap-core',
  'hotjar',
  'logrocket',
  'matomo',
  'mixpanel',
  'mparticle',
  'pendo',
  'plausible',
  'posthog',
  'rudderstack',
  'smartlook',
  'snowplow',
  'statsig',
  'telemetry',
  'opentelemetry',
  'uxcam',
];

const ADVERTISING_TERMS = [
  'ads',
  'adjust',
  'admob',
  'advertising',
  'applovin',
  'appsflyer',
  'braze',
  'fbsdk',
  'ironsource',
  'kochava',
  'onesignal',
  'react-native-branch',
  'tracking-transparency',
];

const CRASH_REPORTING_TERMS = [
  'appcenter',
  'bugsee',
  'bugsnag',
  'crashlytics',
  'datadog',
  'dynatrace',
  'embrace-io',
  'instabug',
  'newrelic',
  'raygun',
  'raygun4reactnative',
  'rollbar',
  'sentry',
];

// These link Google ML Kit, which reports usage metrics.
const ML_KIT_TERMS = ['ml-kit', 'mlkit', 'expo-camera', 'barcode-scanner'];

const TERMS = [...ANALYTICS_TERMS, ...ADVERTISING_TERMS, ...CRASH_REPORTING_TERMS, ...ML_KIT_TERMS];
const TRACKING_NAME_PATTERN = new RegExp(`\\b(${TERMS.join('|')})\\b`);

/** Returns whether `name` is that of a known analytics, advertising or crash-reporting package. */
export function isTrackingPackage(name: string): boolean {
  return TRACKING_NAME_PATTERN.test(name);
}
