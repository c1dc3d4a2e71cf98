import { useDeviceServices, useLiveQuery } from '@covey/mobile/core';
import { getCustomRelayUrl } from '@covey/storage';

/** Returns the relay that a new group would use, or null if the user has yet to name one. */
export function useChosenRelayUrl(): string | null {
  const { buildSettings } = useDeviceServices();
  return useLiveQuery(getCustomRelayUrl) ?? buildSettings.defaultRelayUrl;
}
