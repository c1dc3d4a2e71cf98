export * from './attachmentPayloads';
export * from './contentPayload';
export * from './payloadEncoding';
export * from './recordPayloads';
export * from './storedRecords';
