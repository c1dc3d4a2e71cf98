export * from './purgeExpiredRecords';
