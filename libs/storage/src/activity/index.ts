export * from './activitySummaries';
export { getMissedMessage } from './channelActivity';
export { getLastMissedCompletion } from './habitActivity';
