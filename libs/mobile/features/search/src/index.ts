export { searchScreens } from './screens';
