export { OpenPollsSection } from './OpenPollsSection';
export { PollsTile } from './PollsTile';
export { pollScreens } from './screens';
