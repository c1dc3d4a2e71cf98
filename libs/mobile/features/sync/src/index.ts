export { syncScreens } from './screens';
export { SyncErrorNotice } from './status/SyncErrorNotice';
export { SyncRow } from './status/SyncRow';
export { SyncProvider } from './SyncProvider';
export { useRelayDataDeletion } from './useRelayDataDeletion';
