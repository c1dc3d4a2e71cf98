export * from './sleepCommands';
export * from './sleepQueries';
