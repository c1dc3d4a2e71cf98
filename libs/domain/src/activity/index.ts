export * from './activitySummary';
export * from './awayPeriod';
