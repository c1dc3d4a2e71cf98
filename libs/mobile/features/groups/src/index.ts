export { groupScreens } from './screens';
