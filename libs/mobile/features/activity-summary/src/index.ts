export { activitySummaryScreens } from './screens';
export { UnreadSummariesCard } from './UnreadSummariesCard';
