export * from './systemCommands';
export * from './systemQueries';
