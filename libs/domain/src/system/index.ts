export * from './memberTerm';
export * from './systemInput';
