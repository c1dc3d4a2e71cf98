export * from './attachmentPayloads';
export * from './payloadEncoding';
export * from './recordPayloads';
export * from './storedRecords';
