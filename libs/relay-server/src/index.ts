export * from './createRelayApp';
export * from './formatErrorForLog';
export * from './EnvelopeStore';
export * from './RelayOptions';
export * from './services/GroupSockets';
export * from './services/hashBytes';
export * from './startHttpServer';
