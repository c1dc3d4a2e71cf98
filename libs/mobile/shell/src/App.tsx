import {
  DeviceServicesContext,
  DeviceSettingsContext,
  DeviceSettingsStore,
  type DeviceServices,
} from '@covey/mobile/core';
import { AppLockBoundary } from '@covey/mobile/features/app-lock';
import { SnackbarProvider, ThemeProvider } from '@covey/mobile/ui';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SessionApp } from './SessionApp';
import { ErrorBoundary } from './startup/ErrorBoundary';
import { SessionGate } from './startup/SessionGate';

export function App({ services }: { services: DeviceServices }): React.JSX.Element {
  const [settings] = useState(() => new DeviceSettingsStore(services.settingsStorage));

  return (
    <DeviceServicesContext value={services}>
      <DeviceSettingsContext value={settings}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <AppLockBoundary>
                  <SessionGate>
                    <ErrorBoundary>
                      <SnackbarProvider>
                        <SessionApp />
                      </SnackbarProvider>
                    </ErrorBoundary>
                  </SessionGate>
                </AppLockBoundary>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </DeviceSettingsContext>
    </DeviceServicesContext>
  );
}
