import type { ScreenDefinitions } from '@covey/mobile/core';
import { ActivitySummaryScreen } from './ActivitySummaryScreen';

export const activitySummaryScreens = {
  ActivitySummary: { component: ActivitySummaryScreen, presentation: 'fullScreen' },
} satisfies ScreenDefinitions;
