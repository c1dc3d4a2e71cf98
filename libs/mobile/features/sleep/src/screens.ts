import type { ScreenDefinitions } from '@covey/mobile/core';
import { SleepFormScreen } from './form/SleepFormScreen';
import { SleepScreen } from './list/SleepScreen';

export const sleepScreens = {
  Sleep: { component: SleepScreen, presentation: 'tab', backLabel: 'Sleep' },
  SleepForm: { component: SleepFormScreen, presentation: 'modal' },
} satisfies ScreenDefinitions;
