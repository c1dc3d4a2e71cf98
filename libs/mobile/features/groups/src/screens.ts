import type { ScreenDefinitions } from '@covey/mobile/core';
import { GroupDetailScreen } from './GroupDetailScreen';
import { GroupFormScreen } from './GroupFormScreen';
import { GroupsScreen } from './GroupsScreen';

export const groupScreens = {
  Groups: { component: GroupsScreen, presentation: 'tab', backLabel: 'Groups' },
  GroupDetail: { component: GroupDetailScreen, presentation: 'tab' },
  GroupForm: { component: GroupFormScreen, presentation: 'modal' },
} satisfies ScreenDefinitions;
