import type { ScreenDefinitions } from '@covey/mobile/core';
import { SearchScreen } from './SearchScreen';

export const searchScreens = {
  Search: { component: SearchScreen, presentation: 'fullScreen', backLabel: 'Search' },
} satisfies ScreenDefinitions;
