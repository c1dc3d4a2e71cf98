import { useDeviceSetting, useIsFeatureEnabled, type ScreenDefinitions } from '@covey/mobile/core';
import { activitySummaryScreens } from '@covey/mobile/features/activity-summary';
import { backupScreens } from '@covey/mobile/features/backup';
import { chatScreens } from '@covey/mobile/features/chat';
import { deletedRecordScreens } from '@covey/mobile/features/deleted-records';
import { frontScreens } from '@covey/mobile/features/front';
import { groupScreens } from '@covey/mobile/features/groups';
import { habitScreens } from '@covey/mobile/features/habits';
import { importScreens } from '@covey/mobile/features/import';
import { memberScreens } from '@covey/mobile/features/members';
import { noteScreens } from '@covey/mobile/features/notes';
import { onboardingScreens } from '@covey/mobile/features/onboarding';
import { pollScreens } from '@covey/mobile/features/polls';
import { searchScreens } from '@covey/mobile/features/search';
import { settingsScreens } from '@covey/mobile/features/settings';
import { sleepScreens } from '@covey/mobile/features/sleep';
import { syncScreens } from '@covey/mobile/features/sync';
import { useMemo } from 'react';
import { HomeScreen } from '../home/HomeScreen';
import { MoreScreen } from '../more/MoreScreen';
import { DeleteAllDataRoute } from './DeleteAllDataRoute';

const PERMANENT_SCREENS: ScreenDefinitions = {
  Home: { component: HomeScreen, presentation: 'tab', backLabel: 'Home' },
  More: { component: MoreScreen, presentation: 'tab', backLabel: 'More' },
  DeleteAllData: { component: DeleteAllDataRoute, presentation: 'fullScreen' },
  ...activitySummaryScreens,
  ...backupScreens,
  ...chatScreens,
  ...deletedRecordScreens,
  ...frontScreens,
  ...groupScreens,
  ...importScreens,
  ...memberScreens,
  ...noteScreens,
  ...onboardingScreens,
  ...searchScreens,
  ...settingsScreens,
};

/** A navigator closes an open screen when its feature is turned off and its definition goes. */
export function useEnabledScreens(): ScreenDefinitions {
  const areHabitsEnabled = useIsFeatureEnabled('habits');
  const isSleepEnabled = useIsFeatureEnabled('sleep');
  const arePollsEnabled = useIsFeatureEnabled('polls');
  const [isSyncEnabled] = useDeviceSetting('isSyncFeatureEnabled');

  return useMemo(
    () => ({
      ...PERMANENT_SCREENS,
      ...(areHabitsEnabled && habitScreens),
      ...(isSleepEnabled && sleepScreens),
      ...(arePollsEnabled && pollScreens),
      ...(isSyncEnabled && syncScreens),
    }),
    [areHabitsEnabled, isSleepEnabled, arePollsEnabled, isSyncEnabled],
  );
}
