import { useDeviceServices } from '@covey/mobile/core';
import { useEffect } from 'react';

/** Has the operating system hide the app's thumbnail, which it can take before the cover is drawn. */
export function useAppSwitcherPrivacy(isEnabled: boolean): void {
  const { screenPrivacy } = useDeviceServices();

  useEffect(() => {
    if (!isEnabled) return;
    void screenPrivacy.setContentHidden(true);
    return () => void screenPrivacy.setContentHidden(false);
  }, [isEnabled, screenPrivacy]);
}
