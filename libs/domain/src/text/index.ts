export * from './compareStrings';
export * from './normalizeSearchText';
