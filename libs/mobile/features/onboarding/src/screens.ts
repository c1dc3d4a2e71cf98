import type { ScreenDefinitions } from '@covey/mobile/core';
import { ExistingDataScreen } from './ExistingDataScreen';
import { FirstMemberSetupScreen } from './FirstMemberSetupScreen';
import { SystemSetupScreen } from './SystemSetupScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const onboardingScreens = {
  Welcome: { component: WelcomeScreen, presentation: 'fullScreen' },
  SystemSetup: { component: SystemSetupScreen, presentation: 'fullScreen' },
  FirstMemberSetup: { component: FirstMemberSetupScreen, presentation: 'fullScreen' },
  ExistingData: { component: ExistingDataScreen, presentation: 'fullScreen' },
} satisfies ScreenDefinitions;
