export * from './errors';
export * from './groupId';
export * from './limits';
export * from './messages';
export * from './paths';
export * from './signature';
