export * from './sleepDuration';
export * from './sleepInput';
export * from './sleepSummary';
