export * from './memberCommands';
export * from './memberFilter';
export * from './memberQueries';
export * from './pickerQueries';
