export * from './attachmentCleanup';
export * from './deletedRecordCommands';
export type { DeletedRecordType } from './deletedRecordContent';
export * from './deletedRecordQueries';
export { listPurgedAttachmentNames } from './purgedAttachments';
export { findNextPurgeTime, purgeExpiredRecords, runScheduledPurge } from './purgeExpiredRecords';
