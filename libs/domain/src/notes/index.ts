export * from './noteInput';
export * from './noteTitle';
