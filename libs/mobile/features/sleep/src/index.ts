export { sleepScreens } from './screens';
export { SleepTile } from './SleepTile';
