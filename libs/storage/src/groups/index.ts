export * from './groupCommands';
export * from './groupQueries';
