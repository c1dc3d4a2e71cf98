export * from './attachmentCleanup';
export * from './deletedRecordCommands';
export type { DeletedRecordType } from './deletedRecordContent';
export * from './deletedRecordQueries';
export {
  findNextPurgeTime,
  purgeExpiredRecords,
  purgeExpiredRecordsInBatches,
} from './purgeExpiredRecords';
