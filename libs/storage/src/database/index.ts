export * from './Database';
export * from './DatabaseEngine';
export * from './query';
export * from './tables';
