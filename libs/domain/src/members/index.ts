export * from './customFields';
export * from './memberInput';
export * from './memberSummary';
export * from './parseNumberInput';
export * from './roles';
