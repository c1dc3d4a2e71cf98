export { HabitsTile } from './HabitsTile';
export { habitScreens } from './screens';
export { TodayHabitsSection } from './TodayHabitsSection';
