export { buildConflictCopy, findConflictCopy } from './bodyVersions';
export * from './hlc';
export * from './mergeRecord';
export * from './recordWrites';
export { getFieldHlc } from './registers';
