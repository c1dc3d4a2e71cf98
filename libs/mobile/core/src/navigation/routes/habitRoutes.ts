export interface HabitRouteParams {
  Habits: undefined;
  HabitDetail: { habitId: string };
  HabitForm: { habitId?: string } | undefined;
}
