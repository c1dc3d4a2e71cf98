import type { ScreenDefinitions } from '@covey/mobile/core';
import { ExportScreen } from './export/ExportScreen';
import { ImportScreen } from './import/ImportScreen';

// Both cover the tab bar, so that no other screen can write while they work.
export const importScreens = {
  Import: { component: ImportScreen, presentation: 'fullScreen', backLabel: 'Import' },
  Export: { component: ExportScreen, presentation: 'fullScreen' },
} satisfies ScreenDefinitions;
