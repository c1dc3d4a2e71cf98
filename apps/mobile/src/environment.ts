import type { BuildSettings } from '@covey/mobile/core';

// The bundler replaces each `process.env.EXPO_PUBLIC_` expression with its value.
declare const process: {
  env: { EXPO_PUBLIC_DEFAULT_RELAY_URL?: string; EXPO_PUBLIC_GIF_SEARCH_URL?: string };
};

function parseOptionalSetting(value: string | undefined): string | null {
  return value === undefined || value === '' ? null : value;
}

export function getBuildSettings(): BuildSettings {
  return {
    defaultRelayUrl: parseOptionalSetting(process.env.EXPO_PUBLIC_DEFAULT_RELAY_URL),
    isHttpRelayAllowed: __DEV__,
  };
}

export function getGifSearchUrl(): string | null {
  return parseOptionalSetting(process.env.EXPO_PUBLIC_GIF_SEARCH_URL);
}
