export * from './relay/createRelayTransport';
export * from './relay/RelayTransport';
