export * from './RelayTransport';
