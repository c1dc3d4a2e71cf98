import type { ScreenDefinitions } from '@covey/mobile/core';
import { PollDetailScreen } from './detail/PollDetailScreen';
import { PollFormScreen } from './form/PollFormScreen';
import { PollsScreen } from './list/PollsScreen';

export const pollScreens = {
  Polls: { component: PollsScreen, presentation: 'tab', backLabel: 'Polls' },
  PollDetail: { component: PollDetailScreen, presentation: 'tab' },
  PollForm: { component: PollFormScreen, presentation: 'modal' },
} satisfies ScreenDefinitions;
