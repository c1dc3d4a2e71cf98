export { FrontCard } from './home/FrontCard';
export { QuickSwitch } from './home/QuickSwitch';
export { frontScreens } from './screens';
