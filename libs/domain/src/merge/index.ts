export { buildConflictCopy, findConflictCopy } from './bodyVersions';
export * from './hlc';
export * from './mergeRecord';
export * from './recordWrites';
export { createRegisters, getFieldHlc, readRegisters, type Register } from './registers';
