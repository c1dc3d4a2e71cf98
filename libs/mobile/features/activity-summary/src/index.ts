export { activitySummaryScreens } from './screens';
export { WelcomeBackCard } from './WelcomeBackCard';
