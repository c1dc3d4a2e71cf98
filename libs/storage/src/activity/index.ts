export { getActivitySummary } from './activitySummaries';
export { findMessageInPeriod } from './channelActivity';
export { findLastCompletionInPeriod } from './habitActivity';
export * from './unreadSummaries';
