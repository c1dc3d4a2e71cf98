export interface HabitRouteParams {
  Habits: undefined;
  HabitDetail: { habitId: string };
}
