export * from './outboxEntries';
