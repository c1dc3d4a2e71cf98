export * from './groupInput';
export * from './groupMoves';
export * from './groupTree';
