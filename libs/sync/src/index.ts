export type { SyncProgress, SyncStatus } from './engine/SyncStatus';
export { parsePairingCode, type PairingCode } from './pairing/pairingCode';
export * from './relay/checkRelayHealth';
export * from './relay/createRelayTransport';
export * from './relay/RelayTransport';
export { parseRelayUrl } from './relay/relayUrl';
export * from './SyncDependencies';
export { getSyncErrorCode, type SyncErrorCode } from './SyncError';
export * from './SyncService';
