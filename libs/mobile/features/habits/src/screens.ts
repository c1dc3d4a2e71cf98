import type { ScreenDefinitions } from '@covey/mobile/core';
import { HabitDetailScreen } from './detail/HabitDetailScreen';
import { HabitFormScreen } from './form/HabitFormScreen';
import { HabitsScreen } from './list/HabitsScreen';

export const habitScreens = {
  Habits: { component: HabitsScreen, presentation: 'tab', backLabel: 'Habits' },
  HabitDetail: { component: HabitDetailScreen, presentation: 'tab' },
  HabitForm: { component: HabitFormScreen, presentation: 'modal' },
} satisfies ScreenDefinitions;
