export * from './calendarWeeks';
export * from './habitCompletions';
export * from './habitInput';
export { countScheduledWeekdays, isHabitDue } from './habitSchedule';
export * from './habitStatistics';
