export { syncScreens } from './screens';
export { SyncRow } from './status/SyncRow';
export { SyncProvider } from './SyncProvider';
export { useRelayDataDeletion } from './useRelayDataDeletion';
