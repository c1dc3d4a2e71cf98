export * from './pollCommands';
export * from './pollQueries';
