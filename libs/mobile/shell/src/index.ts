export { App } from './App';
export { openSession } from './startup/openSession';
