export * from './pollInput';
export * from './pollResults';
export * from './pollStatus';
export * from './voteRules';
