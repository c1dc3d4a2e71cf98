export * from './encryption';
export * from './generateId';
export * from './hashing';
export * from './passphraseKey';
export * from './sealedBox';
export * from './SecureStorage';
export * from './signing';
export * from './Sodium';
