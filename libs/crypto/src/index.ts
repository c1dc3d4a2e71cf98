export * from './encryption';
export * from './generateId';
export * from './passphraseKey';
export * from './SecureStorage';
export * from './Sodium';
