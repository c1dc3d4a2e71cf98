export * from './outboxEntries';
export * from './outboxQueries';
export * from './pairedDevices';
export * from './requestedAttachments';
export * from './syncMembership';
export * from './syncState';
