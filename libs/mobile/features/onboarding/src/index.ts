export { onboardingScreens } from './screens';
