import { DeviceServicesContext, useDeviceServices, useDeviceSetting } from '@covey/mobile/core';
import { useMemo, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { getVisibleLayer } from './lockPolicy';
import { LockScreen } from './LockScreen';
import { LockOverlay } from './LockOverlay';
import { trackSystemUi } from './trackSystemUi';
import { useAppSwitcherPrivacy } from './useAppSwitcherPrivacy';
import { useLockState } from './useLockState';

/**
 * Hides `children` while the app is locked or in the background. They mount at the first unlock and
 * then stay mounted, so a lock loses no typed text and interrupts no work.
 */
export function AppLockBoundary({ children }: PropsWithChildren): React.JSX.Element {
  const services = useDeviceServices();
  const tracker = useMemo(() => trackSystemUi(services), [services]);
  const [isEnabled] = useDeviceSetting('isAppLockEnabled');
  const [state, dispatchEvent] = useLockState(tracker.isSystemUiOpen);
  useAppSwitcherPrivacy(isEnabled);

  const visibleLayer = isEnabled ? getVisibleLayer(state) : 'content';
  const isContentHidden = visibleLayer !== 'content';

  return (
    <DeviceServicesContext value={tracker.services}>
      <View
        aria-hidden={isContentHidden}
        collapsable={false}
        style={[styles.content, isContentHidden && styles.hiddenContent]}
      >
        {state.hasBeenUnlocked && children}
      </View>
      {visibleLayer === 'cover' && <LockOverlay />}
      {visibleLayer === 'lockScreen' && (
        <LockScreen
          shouldOpenPrompt={state.isPromptDue && state.phase === 'active'}
          onEvent={dispatchEvent}
        />
      )}
    </DeviceServicesContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hiddenContent: { opacity: 0, pointerEvents: 'none' },
});
