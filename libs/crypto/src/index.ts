export * from './encryption';
export * from './generateId';
export * from './SecureStorage';
export * from './Sodium';
