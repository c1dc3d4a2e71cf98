export * from './activitySummaries';
export { getMissedMessageBounds } from './channelActivity';
export { getLastMissedCompletion } from './habitActivity';
