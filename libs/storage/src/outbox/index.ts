export * from './attachmentTransferState';
export * from './outboxEntries';
export * from './outboxQueries';
export * from './pairedDevices';
export * from './syncMembership';
export * from './syncState';
