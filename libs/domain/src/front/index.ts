export * from './frontBarLayout';
export * from './frontDurations';
export * from './frontInputs';
export * from './frontSpans';
export * from './openSessionRules';
export * from './planSwitch';
