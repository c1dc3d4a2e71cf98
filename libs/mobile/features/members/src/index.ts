export { memberScreens } from './screens';
