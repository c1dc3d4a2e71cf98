export * from './findPage';
export * from './LiveQuery';
export * from './PagedLiveQuery';
