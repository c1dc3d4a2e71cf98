import type { ScreenDefinitions } from '@covey/mobile/core';
import { LicensesScreen } from './licenses/LicensesScreen';
import { MemberTermFormScreen } from './MemberTermFormScreen';
import { PrivacyScreen } from './privacy/PrivacyScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsScreens = {
  Settings: { component: SettingsScreen, presentation: 'tab', backLabel: 'Settings' },
  MemberTermForm: { component: MemberTermFormScreen, presentation: 'modal' },
  Privacy: { component: PrivacyScreen, presentation: 'tab' },
  Licenses: { component: LicensesScreen, presentation: 'tab' },
} satisfies ScreenDefinitions;
