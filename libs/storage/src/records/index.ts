export * from './deletion';
export { OPEN_SESSION_END } from './derivedColumns';
export * from './incomingRecords';
export * from './localValues';
export * from './openRecordStore';
export * from './RecordReader';
export * from './RecordStore';
export { yieldToEventLoop, type BatchRunner } from './TransactionRunner';
export * from './undo';
