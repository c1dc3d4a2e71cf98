export * from './PurgeScheduler';
export * from './screens';
