export * from './attachmentQueries';
export * from './AttachmentStore';
export * from './FileSystem';
