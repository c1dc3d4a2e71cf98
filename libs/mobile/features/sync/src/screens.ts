import type { ScreenDefinitions } from '@covey/mobile/core';
import { FirstSyncScreen } from './join/FirstSyncScreen';
import { JoinSyncScreen } from './join/JoinSyncScreen';
import { SyncScreen } from './overview/SyncScreen';
import { PairDeviceScreen } from './pairing/PairDeviceScreen';
import { RelayFormScreen } from './relay/RelayFormScreen';

export const syncScreens = {
  Sync: { component: SyncScreen, presentation: 'tab', backLabel: 'Sync' },
  JoinSync: { component: JoinSyncScreen, presentation: 'fullScreen' },
  FirstSync: { component: FirstSyncScreen, presentation: 'modal' },
  PairDevice: { component: PairDeviceScreen, presentation: 'modal' },
  RelayForm: { component: RelayFormScreen, presentation: 'modal' },
} satisfies ScreenDefinitions;
