export * from './createRelayApp';
export * from './describeError';
export * from './EnvelopeStore';
export * from './RelayOptions';
export * from './services/GroupSockets';
export * from './services/hashBytes';
export * from './startHttpServer';
