import { ClockProvider, ScreenDefinitionsContext } from '@covey/mobile/core';
import { PurgeScheduler } from '@covey/mobile/features/deleted-records';
import { ReminderCoordinator } from '@covey/mobile/features/notes';
import { SyncProvider } from '@covey/mobile/features/sync';
import { SheetProvider, useTheme } from '@covey/mobile/ui';
import { NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import { buildNavigationTheme } from './navigation/navigationTheme';
import { RootNavigator } from './navigation/RootNavigator';
import { useEnabledScreens } from './navigation/useEnabledScreens';

/** Everything that needs the open database. */
export function SessionApp(): React.JSX.Element {
  const theme = useTheme();
  const screens = useEnabledScreens();
  const [isNavigationReady, setIsNavigationReady] = useState(false);

  return (
    <ClockProvider>
      <SyncProvider>
        <ScreenDefinitionsContext value={screens}>
          <NavigationContainer
            theme={buildNavigationTheme(theme)}
            documentTitle={{ enabled: false }}
            onReady={() => setIsNavigationReady(true)}
          >
            <SheetProvider>
              <RootNavigator />
            </SheetProvider>
            {isNavigationReady && <ReminderCoordinator />}
            <PurgeScheduler />
          </NavigationContainer>
        </ScreenDefinitionsContext>
      </SyncProvider>
    </ClockProvider>
  );
}
